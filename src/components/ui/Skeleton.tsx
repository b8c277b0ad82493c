import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A placeholder block. `className` gives it the size and shape of the content that is loading. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={clsx('bg-surfaceRaised/60', className)} />;
}
