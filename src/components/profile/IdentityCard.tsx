import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';

interface IdentityCardProps extends PropsWithChildren {
  label: string;
  title: string;
  identifier: string;
  badge?: ReactNode;
}

/** `children` span the card's full width below the heading. */
export function IdentityCard({
  label,
  title,
  identifier,
  badge,
  children,
}: IdentityCardProps): ReactElement {
  return (
    <TintedCard tone="accent">
      <View className="gap-1 px-4 py-3.5">
        <View className="mb-0.5 flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="accent">
            {label}
          </Text>
          {badge}
        </View>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text
          variant="data"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          selectable
        >
          {identifier}
        </Text>
      </View>
      {children}
    </TintedCard>
  );
}
