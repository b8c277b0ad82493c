import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { applyOpacity, COLORS, OPACITIES } from '../../constants/theme';

const ARM_ANGLES_DEG = [0, 90, 180, 270];

/** A quadcopter seen from above. Decorative. */
export function DroneDrawing(): ReactElement {
  return (
    <View aria-hidden className="h-[68px] w-[68px] narrow:h-12 narrow:w-12">
      <Svg width="100%" height="100%" viewBox="-36 -36 72 72">
        {ARM_ANGLES_DEG.map((angleDeg) => (
          <G key={angleDeg} transform={`rotate(${angleDeg})`}>
            <Circle
              cx={20}
              cy={20}
              r={14.5}
              fill={applyOpacity('accent', OPACITIES.tint)}
              stroke={applyOpacity('accent', OPACITIES.tintBorder)}
            />
            <Path d="M4 4 20 20" stroke={COLORS.accent} strokeWidth={3} strokeLinecap="round" />
            <Path
              d="M20 20Q24 12 31 15Q28 20 20 20Q16 28 9 25Q12 20 20 20Z"
              fill={COLORS.accentLight}
            />
            <Circle
              cx={20}
              cy={20}
              r={2.6}
              fill={COLORS.background}
              stroke={COLORS.accentLight}
              strokeWidth={1.4}
            />
          </G>
        ))}
        <Path
          d="M0-14C5-14 8-10 8-4L6.5 9Q6 14 0 14Q-6 14-6.5 9L-8-4C-8-10-5-14 0-14Z"
          fill={COLORS.background}
          stroke={COLORS.accent}
          strokeWidth={1.8}
        />
        <Circle cy={-7} r={2.6} fill={COLORS.text} />
        <Path
          d="M-2.5 4h5M-2.5 8h5"
          stroke={COLORS.accent}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
