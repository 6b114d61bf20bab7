import { getDeviceDate, getDeviceInstant, type LocalDate } from '@ironweek/core/dates/local-date';
import type { DateTimePickerProps } from '../../platform/date-time-picker';
import { usePlatform } from '../../platform/PlatformProvider';
import { useTheme } from '../../theme/use-theme';

interface DatePickerButtonProps extends Pick<DateTimePickerProps, 'valueText' | 'accessibilityLabel' | 'children'> {
  value: LocalDate;
  minDate?: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Opens the system's date picker when `children` is pressed. */
export function DatePickerButton({ value, minDate, maxDate, onChange, ...props }: DatePickerButtonProps) {
  const { DateTimePicker } = usePlatform();
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      {...props}
      mode="date"
      value={getDeviceInstant(value)}
      minimumDate={minDate ? getDeviceInstant(minDate, '00:00') : undefined}
      maximumDate={getDeviceInstant(maxDate, '23:59')}
      colorScheme={scheme}
      accentColor={colors.accent}
      onChange={(instant) => onChange(getDeviceDate(instant))}
    />
  );
}
