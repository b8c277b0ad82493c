import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity } from '../../constants/theme';
import { useAdapters } from '../../platform/AdaptersContext';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TAB_BAR_HEIGHT_PX, useScreenInsets } from '../ui/useScreenInsets';
import { TabBadge, type TabBadgeProps } from './TabBadge';

const SLIDE_DURATION_MS = 220;

const styles = StyleSheet.create({
  highlight: {
    backgroundColor: applyOpacity('text', 0.11),
    borderRadius: TAB_BAR_HEIGHT_PX / 2,
    height: '100%',
    position: 'absolute',
  },
});

export interface TabIcons {
  selected: IconName;
  unselected: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  iconsByRouteName: Record<string, TabIcons>;
  badgesByRouteName: Record<string, TabBadgeProps & { description: string }>;
  centerButton: ReactNode;
}

/** A floating capsule with `centerButton` between the two halves of the tabs. */
export function TabBar({
  state,
  descriptors,
  navigation,
  iconsByRouteName,
  badgesByRouteName,
  centerButton,
}: TabBarProps): ReactElement {
  const { GlassBackdrop } = useAdapters();
  const { tabBarOffsetPx } = useScreenInsets();
  const centerIndex = state.routes.length / 2;
  const slotPercent = 100 / (state.routes.length + 1);
  const selectedSlotIndex = state.index < centerIndex ? state.index : state.index + 1;

  const highlightStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedSlotIndex * slotPercent}%` as const, {
      duration: SLIDE_DURATION_MS,
    }),
    width: `${slotPercent}%`,
  }));

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textSecondary';
    const icon = iconsByRouteName[route.name]?.[isSelected ? 'selected' : 'unselected'];
    const badge = badgesByRouteName[route.name];
    const title = descriptors[route.key]?.options.title;
    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-label={badge?.count ? `${title}, ${badge.description}` : title}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name)}
        className="flex-1 items-center justify-center gap-0.5 active:opacity-70"
      >
        {icon && <Icon name={icon} color={color} sizePx={22} />}
        <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
          {title}
        </Text>
        {badge && <TabBadge count={badge.count} tone={badge.tone} />}
      </Pressable>
    );
  });

  return (
    <View
      className="absolute inset-x-4 rounded-full border border-text/15 p-1"
      style={{ bottom: tabBarOffsetPx, height: TAB_BAR_HEIGHT_PX }}
    >
      <GlassBackdrop borderRadiusPx={TAB_BAR_HEIGHT_PX / 2} />
      <View role="tablist" className="flex-1 flex-row">
        <Animated.View style={[styles.highlight, highlightStyle]} />
        {tabs.slice(0, centerIndex)}
        <View className="flex-1 items-center justify-center">{centerButton}</View>
        {tabs.slice(centerIndex)}
      </View>
    </View>
  );
}
