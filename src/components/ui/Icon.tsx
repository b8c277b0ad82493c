import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, COLORS } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  sizePx?: number;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function Icon({ name, color = 'text', sizePx = 20 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={COLORS[color]} size={sizePx} />;
}
