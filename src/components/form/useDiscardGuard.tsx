import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement | null;
  /** Leaves without the question, after a save. Goes back unless given another action. */
  leaveForm: (action?: NavigationAction) => void;
}

/** Asks before a form with unsaved input is closed by its button, a swipe or the back button. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveForm(action?: NavigationAction): void {
    isLeavingRef.current = true;
    setBlockedAction(null);
    if (action) navigation.dispatch(action);
    else navigation.goBack();
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      {...t('form.discard', { returnObjects: true })}
      onConfirm={() => leaveForm(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveForm };
}
