import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';

interface TabBarCenterButtonProps extends PropsWithChildren {
  accessibilityLabel: string;
  onPress: () => void;
}

export function TabBarCenterButton({
  accessibilityLabel,
  onPress,
  children,
}: TabBarCenterButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="h-12 w-12 overflow-hidden rounded-full active:opacity-70"
    >
      <LinearGradient
        colors={[COLORS.accentLight, COLORS.accent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-center justify-center">{children}</View>
    </Pressable>
  );
}
