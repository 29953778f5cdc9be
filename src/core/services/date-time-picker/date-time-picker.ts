import type { ComponentType } from 'react';
import type { LocalDate, LocalTime } from '@/core/domain/local-date';

export interface DateTimePickerProps {
  /** `date` shows a calendar and `time` shows a wheel. */
  mode: 'date' | 'time';
  value: LocalDate | LocalTime;
  onChange: (value: LocalDate | LocalTime) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accentColor: string;
  accessibilityLabel: string;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
