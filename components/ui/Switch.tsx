import * as SwitchPrimitive from '@rn-primitives/switch';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    // The primitive's default value text is English. An empty one leaves the wording to the system.
    <SwitchPrimitive.Root asChild checked={isOn} onCheckedChange={onChange} aria-valuetext="">
      <Touchable aria-label={label} className="justify-center">
        <View
          className={cn(
            'h-[30px] w-[50px] justify-center rounded-full px-[3px]',
            isOn ? 'items-end bg-primary-fill' : 'items-start bg-input',
          )}
        >
          <View className="size-6 rounded-full bg-on-fill" />
        </View>
      </Touchable>
    </SwitchPrimitive.Root>
  );
}
