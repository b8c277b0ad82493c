import { createContext, memo, type ReactElement, use, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { applyOpacity } from '../../constants/theme';
import { restoreToast } from '../../platform/visibleToast';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';
import { useScreenInsets } from './useScreenInsets';

/** A screen's footer is taller than the tab bar. */
const FOOTER_MARGIN_PX = 16;
/** Clears the buttons in the header of a screen or a full-height dialog. */
const HEADER_HEIGHT_PX = 60;

export const TOAST_SHADOW = { boxShadow: `0 8px 24px ${applyOpacity('backgroundDeep', 0.8)}` };

/** Adds the toast types that belong to a feature. */
export const ToastConfigContext = createContext<ToastConfig>({});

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
  error: ({ isVisible, text1 = '', text2, hide }) =>
    isVisible && (
      <View className="w-full px-3">
        <Pressable
          accessible={false}
          onPress={() => hide()}
          className="rounded-button"
          style={TOAST_SHADOW}
        >
          <Banner severity="error" icon="alert-circle" title={text1} message={text2} />
        </Pressable>
      </View>
    ),
};

/** The app and each modal mount one. The library shows a toast in the host that rendered last. */
export function ToastHost(): ReactElement {
  const { topPx, aboveTabBarPx } = useScreenInsets();
  const extraConfig = use(ToastConfigContext);
  const latestToastRef = useRef<ToastShowParams>(null);

  function setLatestToast(toast: ToastShowParams): void {
    latestToastRef.current = toast;
  }

  // A dialog closes as it reports its success, so its toast moves to the next host.
  useEffect(() => {
    return () => {
      if (latestToastRef.current) restoreToast(latestToastRef.current);
    };
  }, []);

  return (
    <Toast
      config={{ ...TOAST_CONFIG, ...extraConfig }}
      topOffset={topPx + HEADER_HEIGHT_PX}
      bottomOffset={aboveTabBarPx + FOOTER_MARGIN_PX}
      onShow={setLatestToast}
    />
  );
}

/** Does not render with its parent, which would move the next toast behind an open modal. */
export const RootToastHost = memo(ToastHost);
