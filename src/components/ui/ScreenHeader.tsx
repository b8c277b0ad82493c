import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { useScreenInsets } from './useScreenInsets';

export interface ScreenHeaderProps {
  title?: string;
  /** A form is closed; any other screen is left by going back. */
  leaveAction?: 'back' | 'close';
  /** At most one IconButton. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  leaveAction = 'back',
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { topPx } = useScreenInsets();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 px-5 pb-3" style={{ paddingTop: topPx }}>
      <IconButton
        icon={leaveAction === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.${leaveAction}`)}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="navigationTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="w-11">{headerAction}</View>
    </View>
  );
}
