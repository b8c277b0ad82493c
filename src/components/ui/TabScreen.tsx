import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS } from '../../constants/theme';
import { ScreenFrame, useHeaderScrollProps } from './ScreenFrame';
import { Text } from './Text';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

interface ScrollingContentProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
}

function ScrollingContent({ onRefresh, children }: ScrollingContentProps): ReactElement {
  const { aboveTabBarPx } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useHeaderScrollProps();

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className="gap-5 px-5" style={{ paddingBottom: aboveTabBarPx }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Fades out the content that scrolls behind the floating tab bar. */
function TabBarScrim(): ReactElement {
  const { aboveTabBarPx } = useScreenInsets();

  return (
    <View
      className="absolute inset-x-0 bottom-0"
      pointerEvents="none"
      style={{ height: aboveTabBarPx }}
    >
      <LinearGradient
        colors={[
          applyOpacity('backgroundDeep', 0),
          applyOpacity('backgroundDeep', 0.85),
          COLORS.backgroundDeep,
        ]}
        locations={[0, 0.25, 0.6]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface TabScreenProps extends ScrollingContentProps {
  title: string;
  /** IconButtons beside the title. */
  headerActions?: ReactNode;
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
  const { topPx } = useScreenInsets();
  const header = (
    <View className="px-5 pb-3" style={{ paddingTop: topPx }}>
      <View className="min-h-11 flex-row items-center gap-2">
        <Text role="heading" variant="screenTitle" className="flex-1">
          {title}
        </Text>
        {headerActions}
      </View>
    </View>
  );

  return (
    <ScreenFrame header={header}>
      {isScrollable ? (
        <ScrollingContent onRefresh={onRefresh}>{children}</ScrollingContent>
      ) : (
        children
      )}
      <TabBarScrim />
    </ScreenFrame>
  );
}
