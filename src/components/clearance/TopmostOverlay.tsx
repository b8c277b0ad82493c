import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useModalLock } from '../ui/modalVisibility';

function ignoreBackButton(): void {}

/** Covers the window, open dialogs included, until it is unmounted. */
export function TopmostOverlay({ children }: PropsWithChildren): ReactElement {
  useModalLock();

  // iOS does not present a Modal while a sibling Modal is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={ignoreBackButton}
    >
      {children}
    </Modal>
  );
}
