import { clsx } from 'clsx';
import { createContext, type ReactElement, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { applyOpacity, type ColorName, COLORS } from '../../constants/theme';
import { applyLineBreakRules } from './lineBreaks';

const VARIANT_CLASSES = {
  alertTitle: 'font-title text-[46px] leading-[56px] narrow:text-[36px] narrow:leading-[44px]',
  screenTitle: 'font-title text-[30px] leading-[38px] narrow:text-[24px] narrow:leading-[30px]',
  sheetTitle: 'font-title text-[26px] leading-[32px]',
  cardTitle: 'font-title text-[24px] leading-[30px] narrow:text-[20px] narrow:leading-[26px]',
  navigationTitle: 'font-title text-[20px] leading-[26px] narrow:text-[16px] narrow:leading-[22px]',
  button: 'font-bodyBold text-[16px] leading-[20px]',
  input: 'font-body text-[16px] leading-[21px]',
  body: 'font-body text-[15px] leading-[21px]',
  bodyStrong: 'font-bodySemibold text-[15px] leading-[20px]',
  control: 'font-bodySemibold text-[14px] leading-[18px]',
  caption: 'font-body text-[13px] leading-[18px]',
  tabLabel: 'font-bodySemibold text-[11px] leading-[14px]',
  data: 'font-data text-[12px] leading-[16px]',
  dataStrong: 'font-dataBold text-[12px] leading-[16px]',
  dataValue: 'font-dataBold text-[14px] leading-[18px]',
  codeDigit: 'font-data text-[26px] leading-[34px]',
  axis: 'font-data text-[11px] leading-[14px]',
  label: 'font-dataBold text-[11px] uppercase leading-[16px] tracking-[0.9px]',
  badge: 'font-dataBold text-[11px] uppercase leading-[14px]',
  segmentTotal: 'font-segment text-[30px] leading-[38px]',
  segment: 'font-segment text-[20px] leading-[26px]',
  segmentCountdown:
    'font-segment text-[32px] leading-[42px] narrow:text-[26px] narrow:leading-[34px]',
} as const;

export type TextVariant = keyof typeof VARIANT_CLASSES;

export const MAX_FONT_SCALE = 2;

/** For text in a control or a diagram of fixed size. Sentences scale to 200%. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

/** Lowered where text must leave room for what is behind it, as over the map. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  hasGlow?: boolean;
}

/** Text that is large, bold or uppercase to begin with grows less, which keeps the hierarchy. */
function getMaxFontScale(variant: TextVariant): number {
  if (variant.endsWith('Title')) return 1.4;
  return ['button', 'label', 'badge'].includes(variant) ? 1.5 : MAX_FONT_SCALE;
}

function getGlowStyle(color: ColorName): TextStyle {
  return {
    textShadowColor: applyOpacity(color, 0.6),
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 10,
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  hasGlow = false,
  className,
  children,
  ...textProps
}: TextProps): ReactElement {
  const maxFontScale = use(MaxFontScaleContext);

  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={{ color: COLORS[color], ...(hasGlow && getGlowStyle(color)) }}
      maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), maxFontScale)}
      {...textProps}
    >
      {typeof children === 'string'
        ? applyLineBreakRules(children, textProps.selectable)
        : children}
    </NativeText>
  );
}
