import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Banner } from './Banner';
import { useScreenInsets } from './useScreenInsets';

/** The library keeps a hidden toast mounted, where a screen reader would still find it. */
const TOAST_CONFIG: ToastConfig = {
  // Narrow, so that the header's buttons stay within reach.
  success: ({ isVisible, text1 = '' }) =>
    isVisible && (
      <View className="w-[58%]">
        <Banner severity="info" icon="checkmark-circle" title={text1} />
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
  const { topPx } = useScreenInsets();

  return <Toast config={{ ...TOAST_CONFIG, ...extraConfig }} topOffset={topPx} />;
}
