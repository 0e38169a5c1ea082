import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { cn } from '@/utils/cn';

import { Text } from './Text';

export const FIELD_BOX_CLASS_NAME = 'min-h-[52px] flex-row items-center rounded-xl border bg-card';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error or hint below it. */
export function Field({ label, hint, error, className, children }: FieldProps) {
  useAnnouncement(error);
  return (
    <View className={cn('gap-1.5', className)}>
      {label && <Text className="font-semibold text-sm">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" className="font-medium text-sm text-destructive">
          {error}
        </Text>
      )}
      {!error && hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}
