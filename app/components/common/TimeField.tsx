import { getDeviceClockTime, getDeviceInstant } from '@ironweek/core/dates/local-date';
import { formatClockTime } from '../../locales/date-formats';
import { DateTimeField } from './DateTimeField';
import type { FieldFrameProps } from './FieldFrame';

export interface TimeFieldProps extends FieldFrameProps {
  /** `HH:MM` */
  value: string;
  onChange: (clockTime: string) => void;
}

// No time zone changes its offset on this date, so every clock time exists.
const REFERENCE_DATE = '2024-01-10';

export function TimeField({ value, onChange, ...props }: TimeFieldProps) {
  return (
    <DateTimeField
      {...props}
      mode="time"
      value={getDeviceInstant(REFERENCE_DATE, value)}
      valueText={formatClockTime(value)}
      onChange={(instant) => onChange(getDeviceClockTime(instant))}
    />
  );
}
