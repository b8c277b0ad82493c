import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, COLORS } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const VARIANTS: Record<ButtonVariant, { classes: string; contentColor: ColorName }> = {
  primary: { classes: 'border-accent bg-accent', contentColor: 'background' },
  secondary: { classes: TINT_CLASSES.accent, contentColor: 'accent' },
  destructive: { classes: TINT_CLASSES.prohibited, contentColor: 'prohibitedLight' },
};

const DISABLED_VARIANT = {
  classes: 'border-border bg-surfaceRaised',
  contentColor: 'textSecondary',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { classes, contentColor } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button border px-4 py-2 active:opacity-70',
        classes,
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={COLORS[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} color={contentColor} sizePx={18} />}
      <Text variant="button" color={contentColor} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
