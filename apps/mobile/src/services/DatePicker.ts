import type { ComponentType, ReactNode } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  /** The field's name, and its value in words, for screen readers. */
  label: string;
  valueText: string;
  value: number;
  latest?: number;
  onChange: (instant: number) => void;
  /** The field as drawn. A tap on it opens the system's picker. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
