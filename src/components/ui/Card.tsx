import { clsx } from 'clsx';
import { createContext, type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';

/** True inside a sheet or a dialog, whose own colour is `surface`. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the classes that set a card or an input off from what is behind it. */
export function useCardClasses({ isInvalid = false } = {}): string {
  return clsx(
    'border',
    isInvalid ? 'border-prohibited' : 'border-border',
    use(IsOnSurfaceContext) ? 'bg-background' : 'bg-surface',
  );
}

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  const cardClasses = useCardClasses();

  return (
    <View className={clsx('overflow-hidden rounded-card', cardClasses, className)} {...viewProps} />
  );
}
