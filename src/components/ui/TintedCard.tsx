import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity } from '../../constants/theme';
import type { Tone } from './tones';

interface TintedCardProps extends ViewProps {
  tone: Tone;
}

export function TintedCard({
  tone,
  className,
  children,
  ...viewProps
}: TintedCardProps): ReactElement {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border bg-surface', className)}
      style={{ borderColor: applyOpacity(tone, 0.45) }}
      {...viewProps}
    >
      <LinearGradient
        colors={[applyOpacity(tone, 0.18), applyOpacity(tone, 0.04)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
