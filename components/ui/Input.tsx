import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/lib/hooks/useTheme';
import { cn } from '@/utils/cn';

import { FIELD_BOX_CLASS_NAME } from './Field';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  hasError?: boolean;
  trailing?: ReactNode;
}

export function Input({ hasError, trailing, className, onBlur, ...props }: InputProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = isFocused ? 'border-primary' : 'border-input';
  return (
    <View className={cn(FIELD_BOX_CLASS_NAME, hasError ? 'border-destructive' : borderClassName)}>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette['muted-foreground']}
        cursorColor={palette.primary}
        className={cn(
          'min-h-[50px] min-w-0 flex-1 px-3.5 py-3 font-normal text-[16px] text-foreground',
          className,
        )}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
