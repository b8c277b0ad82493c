import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS, FONT_FAMILIES, RADII_PX } from './src/constants/theme';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    fontFamily: FONT_FAMILIES,
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII_PX).map(([name, radiusPx]) => [name, `${radiusPx}px`]),
      ),
    },
  },
} satisfies Config;
