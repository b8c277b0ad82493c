import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** One line of chips that scrolls across the full width of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row gap-2 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
