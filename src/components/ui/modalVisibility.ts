import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

const useModalLockStore = create(() => ({ isLocked: false }));

/** Defers new modals while the caller is mounted: Android draws the newest modal on top. */
export function useModalLock(): void {
  useLayoutEffect(() => {
    useModalLockStore.setState({ isLocked: true });
    return () => useModalLockStore.setState({ isLocked: false });
  }, []);
}

/** A modal that was visible before the lock stays visible, so that it keeps its typed text. */
export function useIsModalVisible(isRequested: boolean): boolean {
  const isLocked = useModalLockStore((state) => state.isLocked);
  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = isRequested && (wasVisible || !isLocked);

  if (isVisible !== wasVisible) setWasVisible(isVisible);
  return isVisible;
}
