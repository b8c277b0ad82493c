import type { PropsWithChildren } from 'react';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT_PX = 740;
const NOTCHED_INSETS: EdgeInsets = { top: 50, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the safe-area insets of a phone that is as high as the window. */
export function SimulatedSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_NOTCHED_HEIGHT_PX ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
