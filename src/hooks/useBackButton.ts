import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '../platform/AdaptersContext';

/** Routes Android's back button to `onPress` while the component's screen is focused. */
export function useBackButton(onPress: () => void): void {
  const { system } = useAdapters();

  useFocusEffect(useCallback(() => system.interceptBackButton(onPress), [onPress, system]));
}
