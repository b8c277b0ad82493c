import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT_PX = 62;

interface ScreenInsets {
  /** From the top of the screen to its first control. */
  topPx: number;
  /** From the bottom of the screen to its primary action. */
  bottomPx: number;
  /** From the bottom of the screen to the bottom of the tab bar. */
  tabBarOffsetPx: number;
  /** From the bottom of the screen to the last content above the tab bar. */
  aboveTabBarPx: number;
}

export function useScreenInsets(): ScreenInsets {
  const safeArea = useSafeAreaInsets();
  // An inset above 34 is Android's button bar, which the tab bar must not overlap.
  const tabBarOffsetPx =
    safeArea.bottom > 34 ? safeArea.bottom + 6 : Math.max(safeArea.bottom - 10, 12);

  return {
    topPx: safeArea.top + 8,
    bottomPx: Math.max(safeArea.bottom + 4, 16),
    tabBarOffsetPx,
    aboveTabBarPx: tabBarOffsetPx + TAB_BAR_HEIGHT_PX + 12,
  };
}
