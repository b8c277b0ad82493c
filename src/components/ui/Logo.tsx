import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, COLORS } from '../../constants/theme';

interface LogoProps {
  sizePx: number;
  color?: ColorName;
}

export function Logo({ sizePx, color = 'accent' }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={sizePx} height={sizePx} viewBox="0 0 24 24">
      <Path
        d="M19.6 6.7A9.3 9.3 0 1 0 19.6 17.3"
        fill="none"
        stroke={COLORS[color]}
        strokeLinecap="round"
        strokeWidth={2.2}
      />
      <Path d="M12 6.4l4.3 10.2L12 14.3l-4.3 2.3z" fill={COLORS[color]} />
    </Svg>
  );
}
