import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { applyOpacity, COLORS } from '../../constants/theme';
import type { GlassBackdropProps } from '../adapters';

/** Opaque enough to keep text legible over satellite imagery. */
const TINT_COLOR = applyOpacity('surface', 0.7);

export function GlassBackdrop({ borderRadiusPx }: GlassBackdropProps): ReactElement {
  const style: ViewStyle = {
    position: 'absolute',
    inset: 0,
    borderRadius: borderRadiusPx,
    overflow: 'hidden',
    pointerEvents: 'none',
  };

  if (Platform.OS === 'android') {
    return <View style={[style, { backgroundColor: COLORS.surface }]} />;
  }
  // Some iOS 26 builds have the Liquid Glass design without its API, and GlassView crashes there.
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme="dark" tintColor={TINT_COLOR} style={style} />;
  }
  return (
    <BlurView tint="dark" style={style}>
      <View className="flex-1" style={{ backgroundColor: TINT_COLOR }} />
    </BlurView>
  );
}
