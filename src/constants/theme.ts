/** Design tokens. tailwind.config.ts derives its utility classes from these values. */

export const COLORS = {
  background: '#0A1628',
  backgroundDeep: '#06101E',
  backgroundGlow: '#346EC8',
  backgroundAlert: '#2A0A18',
  backgroundAlertGlow: '#8A1830',
  surface: '#0F1E3A',
  surfaceRaised: '#16314E',
  surfaceAlert: '#4A1626',
  border: '#1A3A5A',
  text: '#FFFFFF',
  textSecondary: '#A8BFD6',
  textTertiary: '#7FA8C8',
  accent: '#00C8E8',
  accentLight: '#66E2F5',
  allowed: '#00E8A0',
  approvalRequired: '#FFB830',
  prohibited: '#FF4D6A',
  prohibitedLight: '#FF8FA3',
  notice: '#B58CFF',
  plan: '#5B9BFF',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  title: 'Fraunces_600SemiBold',
  body: 'Inter_400Regular',
  bodySemibold: 'Inter_600SemiBold',
  bodyBold: 'Inter_700Bold',
  data: 'JetBrainsMono_500Medium',
  dataBold: 'JetBrainsMono_700Bold',
  segment: 'DSEG7Classic_Bold',
} as const;

export const RADII_PX = { badge: 6, input: 12, button: 14, card: 16, sheet: 24 } as const;

export const OPACITIES = { tint: 0.12, tintBorder: 0.33 } as const;

/** Returns the token's colour as #RRGGBBAA. */
export function applyOpacity(colorName: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return COLORS[colorName] + alpha.toString(16).padStart(2, '0');
}
