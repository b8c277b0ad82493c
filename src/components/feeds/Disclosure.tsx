import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

export function Disclosure({ title, subtitle, children }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="active:bg-surfaceRaised"
      >
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textTertiary"
              sizePx={18}
            />
          }
        />
      </Pressable>
      {isExpanded && (
        <View className="gap-3 border-t border-border bg-background/60 p-3.5">{children}</View>
      )}
    </View>
  );
}
