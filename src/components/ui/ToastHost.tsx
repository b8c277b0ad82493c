import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Banner } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';
import { useScreenInsets } from './useScreenInsets';

/** A screen's footer is taller than the tab bar. */
const FOOTER_MARGIN_PX = 16;

/** The library keeps a hidden toast mounted, where a screen reader would still find it. */
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 = '' }) =>
    isVisible && (
      <View
        accessible
        role="alert"
        pointerEvents="none"
        className="mx-5 min-h-11 flex-row items-center gap-2 rounded-sheet bg-text py-2 pl-3 pr-4"
      >
        <Icon name="checkmark-circle" color="background" />
        <Text variant="control" color="background" className="shrink">
          {text1}
        </Text>
      </View>
    ),
  error: ({ isVisible, text1 = '', text2 }) =>
    isVisible && (
      <View className="w-full px-4">
        <Banner severity="error" icon="alert-circle" title={text1} message={text2} />
      </View>
    ),
};

/** `extraConfig` adds the toast types that belong to a feature. */
export function ToastHost({ extraConfig }: { extraConfig: ToastConfig }): ReactElement {
  const { topPx, aboveTabBarPx } = useScreenInsets();

  return (
    <Toast
      config={{ ...TOAST_CONFIG, ...extraConfig }}
      topOffset={topPx}
      bottomOffset={aboveTabBarPx + FOOTER_MARGIN_PX}
    />
  );
}
