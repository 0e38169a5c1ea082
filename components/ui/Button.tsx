import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { usePalette } from '@/lib/hooks/useTheme';
import type { ColorName } from '@/lib/theme/palette';
import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const buttonVariants = cva('flex-row items-center justify-center gap-2 rounded-xl px-4 py-2', {
  variants: {
    variant: {
      primary: 'min-h-[52px] bg-primary-fill',
      walk: 'min-h-[52px] bg-walk-fill',
      contrast: 'min-h-[52px] bg-foreground',
      destructive: 'min-h-[52px] bg-destructive-fill',
      outline: 'min-h-[52px] border border-border bg-card',
      ghost: 'px-2',
      link: 'px-2',
      destructiveLink: 'px-2',
    },
  },
});

const CONTENT_COLORS = {
  primary: 'on-fill',
  walk: 'on-fill',
  contrast: 'background',
  destructive: 'on-fill',
  outline: 'foreground',
  ghost: 'foreground',
  link: 'primary',
  destructiveLink: 'destructive',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isPending?: boolean;
  maxFontScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isPending = false,
  maxFontScale = MAX_FONT_SCALE,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colorName = CONTENT_COLORS[variant];
  const color = usePalette()[colorName];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      className={cn(
        buttonVariants({ variant }),
        disabled ? 'opacity-30' : 'opacity-100',
        className,
      )}
      {...props}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} color={colorName} />
      )}
      <Text
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center font-bold"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
