import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Banner } from './Banner';
import { useScreenInsets } from './useScreenInsets';

const TOAST_CONFIG: ToastConfig = {
  // Narrow, so that the header's buttons stay within reach.
  success: ({ text1 = '' }) => (
    <View className="w-[58%]">
      <Banner severity="info" icon="checkmark-circle" title={text1} />
    </View>
  ),
  error: ({ text1 = '', text2 }) => (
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
