import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsModalVisible } from './modalVisibility';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './Text';
import { ToastHost } from './ToastHost';

const ParentModalContext = createContext<((hasNestedModal: boolean) => void) | null>(null);

interface ScreenModalProps extends PropsWithChildren {
  /** Called by Android's back button. */
  onClose: () => void;
}

/** A transparent layer that ends above the keyboard and shows only while its screen is focused. */
export function ScreenModal({ onClose, children }: ScreenModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const notifyParent = use(ParentModalContext);
  const [hasNestedModal, setHasNestedModal] = useState(false);
  // A modal would cover the screen that a link, a notification or an expired session opens.
  const isFocused = useIsFocused();
  // On iOS, dismissing a modal that presents another leaves the outer one blocking all touches.
  const isVisible = useIsModalVisible(isFocused || (Platform.OS === 'ios' && hasNestedModal));

  useEffect(() => {
    notifyParent?.(true);
    return () => notifyParent?.(false);
  }, [notifyParent]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onDismiss={() => notifyParent?.(false)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <ParentModalContext value={setHasNestedModal}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
        </ParentModalContext>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
