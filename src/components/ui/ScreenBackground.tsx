import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '../../constants/theme';

const GLOWS = [
  { color: COLORS.backgroundDeep, opacity: 1, x: '80%', y: '100%', radiusY: '60%' },
  { color: COLORS.backgroundGlow, opacity: 0.36, x: '75%', y: '0%', radiusY: '36%' },
  { color: COLORS.accent, opacity: 0.08, x: '0%', y: '85%', radiusY: '35%' },
];

export function ScreenBackground({ children }: PropsWithChildren): ReactElement {
  const idPrefix = useId();

  return (
    <View className="flex-1 bg-background">
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          {GLOWS.map(({ color, opacity, x, y, radiusY }, index) => (
            <RadialGradient key={color} id={idPrefix + index} cx={x} cy={y} rx="90%" ry={radiusY}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color }, index) => (
          <Rect key={color} width="100%" height="100%" fill={`url(#${idPrefix + index})`} />
        ))}
      </Svg>
      {children}
    </View>
  );
}
