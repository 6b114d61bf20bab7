import type { ReactNode } from 'react';

/** Wraps the drawn field in `children` and opens the system's picker when it is pressed. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Interpreted in the device's time zone. The part that `mode` does not edit is preserved. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  accessibilityLabel: string;
  /** `value` as the field shows it, for screen readers. */
  valueText: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Must not be pressable itself. */
  children: ReactNode;
}
