import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="section">
          {title}
        </Text>
        {hint && <Text variant="secondary">{hint}</Text>}
        {action}
      </View>
      {children}
    </View>
  );
}
