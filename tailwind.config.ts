// @ts-expect-error The preset's declaration file is empty.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS, FONT_FAMILIES, OPACITIES, RADII_PX } from './src/constants/theme';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    fontFamily: FONT_FAMILIES,
    screens: { narrow: { max: '359px' } },
    extend: {
      opacity: { tint: `${OPACITIES.tint}`, tintBorder: `${OPACITIES.tintBorder}` },
      borderRadius: Object.fromEntries(
        Object.entries(RADII_PX).map(([name, radiusPx]) => [name, `${radiusPx}px`]),
      ),
    },
  },
} satisfies Config;
