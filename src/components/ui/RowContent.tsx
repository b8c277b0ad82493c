import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface RowContentProps extends PropsWithChildren {
  badges?: ReactNode;
}

/** A row's texts and badges. The badges move below the texts before a text has to wrap. */
export function RowContent({ badges, children }: RowContentProps): ReactElement {
  if (!badges) return <View className="flex-1">{children}</View>;
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
      <View className="max-w-full grow narrow:w-full">{children}</View>
      <View className="max-w-full flex-row flex-wrap items-center gap-1">{badges}</View>
    </View>
  );
}
