import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { cn } from '@/utils/cn';

export const MAX_FONT_SCALE = 2;
/** For bars and readouts that are large already, and whose growth would push the content away. */
export const COMPACT_FONT_SCALE = 1.3;

const textVariants = cva('text-foreground', {
  variants: {
    variant: {
      body: 'font-normal text-base',
      secondary: 'font-normal text-sm text-muted-foreground',
      label: 'font-semibold text-base',
      section: 'font-bold text-lg',
      heading: 'font-bold text-xl',
      title: 'font-extrabold text-2xl',
      display: 'font-extrabold text-3xl',
    },
  },
  defaultVariants: { variant: 'body' },
});

type TextProps = NativeTextProps & VariantProps<typeof textVariants> & { isTabular?: boolean };

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };

export function Text({ variant, isTabular, className, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn(textVariants({ variant }), className)}
      style={[isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
}
