import { millisecondsInSecond } from 'date-fns/constants';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity, COLORS } from '../../constants/theme';
import type { Tone } from '../ui/tones';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Lengths are in view box units, around the origin.
const VIEW_BOX = '-124 -124 248 248';
const RING_RADIUS = 118;
const RING_WIDTH = 10;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const TICK_SCALES = [
  { tickCount: 60, radius: 102, tickLength: 4 },
  { tickCount: 12, radius: 100, tickLength: 8 },
];

interface CountdownRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  remainingFraction: number;
  tone: Tone;
}

export function CountdownRing({
  remainingFraction,
  tone,
  children,
}: CountdownRingProps): ReactElement {
  const fraction = useSharedValue(remainingFraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(
      withTiming(remainingFraction, { duration: millisecondsInSecond, easing: Easing.linear }),
    );
  }, [fraction, remainingFraction]);

  return (
    <View className="h-[248px] w-[248px] items-center justify-center gap-2 narrow:h-[208px] narrow:w-[208px]">
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        {TICK_SCALES.map(({ tickCount, radius, tickLength }) => (
          <Circle
            key={tickCount}
            r={radius}
            fill="none"
            stroke={applyOpacity('textTertiary', 0.45)}
            strokeWidth={tickLength}
            strokeDasharray={[1, (2 * Math.PI * radius) / tickCount - 1]}
          />
        ))}
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={COLORS.surfaceRaised}
          strokeWidth={RING_WIDTH}
        />
        <AnimatedCircle
          r={RING_RADIUS}
          fill="none"
          stroke={COLORS[tone]}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
          animatedProps={arcProps}
        />
      </Svg>
      {children}
    </View>
  );
}
