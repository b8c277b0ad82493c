import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Banner } from './Banner';
import { useScreenInsets } from './useScreenInsets';

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1 = '', text2 }) => (
    <View className="w-full px-4">
      <Banner severity="error" icon="alert-circle" title={text1} message={text2} />
    </View>
  ),
};

export function ToastHost(): ReactElement {
  const { topPx } = useScreenInsets();

  return <Toast config={TOAST_CONFIG} topOffset={topPx} />;
}
