import type { ReactNode } from 'react';
import { type PressableProps, ScrollView, View } from 'react-native';

import { cn } from '@/utils/cn';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Leave it undefined for a chip that is a plain button. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({ label, isSelected, leading, trailing, ...props }: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className="justify-center"
      {...props}
    >
      <View
        className={cn(
          'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-4',
          leading ? 'pl-2' : null,
          trailing ? 'gap-1 pl-3 pr-2' : null,
          isSelected ? 'border-primary-fill bg-primary-fill' : 'border-border bg-card',
        )}
      >
        {leading}
        <Text
          numberOfLines={1}
          className={cn(
            'max-w-56 font-semibold text-sm',
            isSelected ? 'text-on-fill' : 'text-foreground',
          )}
        >
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls through the screen's 16 pt gutters. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
