import type { ComponentType } from 'react';

import type { Language } from '@/lib/db/schema';
import type { ColorScheme } from '@/lib/theme/palette';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  language: Language;
  colorScheme: ColorScheme;
  uses24HourClock: boolean;
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Called when a picker that is a dialog closes. An inline picker stays until it is unmounted. */
  onClose(): void;
}

/** Shows the platform's picker while it is mounted: a dialog on Android, inline on iOS. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
