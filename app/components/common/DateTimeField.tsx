import CalendarDays from '@lucide/icons/icons/calendar-days';
import Clock from '@lucide/icons/icons/clock';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../platform/date-time-picker';
import { usePlatform } from '../../platform/PlatformProvider';
import { useTheme } from '../../theme/use-theme';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

type DateTimeFieldProps = FieldFrameProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'valueText' | 'minimumDate' | 'maximumDate' | 'onChange'>;

/** The part that `DateField` and `TimeField` share: a field that opens the system's picker. */
export function DateTimeField({ label, isLabelHidden, hint, error, style, ...pickerProps }: DateTimeFieldProps) {
  const { DateTimePicker } = usePlatform();
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <DateTimePicker {...pickerProps} accessibilityLabel={label} colorScheme={scheme} accentColor={colors.accent}>
        <View style={[styles.box, Boolean(error) && styles.invalid]}>
          <Icon icon={pickerProps.mode === 'date' ? CalendarDays : Clock} size={18} />
          <Text variant="bodyLarge" numberOfLines={1} isFixedLayout style={{ flex: 1 }}>
            {pickerProps.valueText}
          </Text>
        </View>
      </DateTimePicker>
    </FieldFrame>
  );
}
