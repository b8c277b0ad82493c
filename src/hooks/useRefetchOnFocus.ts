import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted, so returning to it would otherwise not refetch its query. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
}
