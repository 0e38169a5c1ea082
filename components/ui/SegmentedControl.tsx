import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onChange(value: Value): void;
  /** Off by default, because in Yoga a row with growing children takes all the width it can. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, values, selectedValue, getLabel, onChange, isFullWidth } = props;
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row px-[3px]">
      {/* The track is drawn smaller than the 48 pt targets in front of it. */}
      <View className="absolute inset-x-0 inset-y-1 rounded-xl bg-muted" />
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            className={cn('shrink py-[7px]', isFullWidth && 'grow')}
            onPress={() => onChange(value)}
          >
            <View
              className={cn(
                'grow items-center justify-center rounded-[11px] border px-2',
                isSelected ? 'border-border bg-segment' : 'border-transparent bg-transparent',
              )}
            >
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                className={cn(
                  'font-semibold text-sm',
                  isSelected ? 'text-foreground' : 'text-muted-foreground',
                )}
              >
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
