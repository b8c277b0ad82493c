import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../constants/theme';
import { useScreenInsets } from '../ui/useScreenInsets';

const FADE_HEIGHT_PX = 24;

/** Keeps the status bar legible over zones and satellite imagery. */
export function StatusBarScrim(): ReactElement {
  const { topPx } = useScreenInsets();

  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-0 top-0"
      style={{ height: topPx + FADE_HEIGHT_PX }}
    >
      <LinearGradient
        colors={[applyOpacity('background', 0.9), applyOpacity('background', 0)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
