import { getDeviceDate, getDeviceInstant, type LocalDate } from '@ironweek/core/dates/local-date';
import { formatDate } from '../../locales/date-formats';
import { DateTimeField } from './DateTimeField';
import type { FieldFrameProps } from './FieldFrame';

export interface DateFieldProps extends FieldFrameProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export function DateField({ value, onChange, minDate, maxDate, ...props }: DateFieldProps) {
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={getDeviceInstant(value)}
      valueText={formatDate(value, 'withYear')}
      minimumDate={minDate ? getDeviceInstant(minDate, '00:00') : undefined}
      maximumDate={maxDate ? getDeviceInstant(maxDate, '23:59') : undefined}
      onChange={(instant) => onChange(getDeviceDate(instant))}
    />
  );
}
