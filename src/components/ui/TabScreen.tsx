import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenBackground } from './ScreenBackground';
import { Text } from './Text';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** IconButtons beside the title. */
  headerActions?: ReactNode;
  onRefresh?: RefreshHandler;
  /** False when `children` scroll by themselves, as a long list does. */
  isScrollable?: boolean;
}

/** The frame of a tab: a large title, and content that scrolls clear of the tab bar. */
export function TabScreen({
  title,
  headerActions,
  onRefresh,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const { topPx, aboveTabBarPx } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenBackground>
      <View className="px-5 pb-3" style={{ paddingTop: topPx }}>
        <View className="min-h-11 flex-row items-center gap-2">
          <Text role="heading" variant="screenTitle" className="flex-1">
            {title}
          </Text>
          {headerActions}
        </View>
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
          <View className="gap-5 px-5" style={{ paddingBottom: aboveTabBarPx }}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </ScreenBackground>
  );
}
