import {
  addMonths,
  getDeviceDate,
  getDeviceInstant,
  getMonth,
  type LocalDate,
  type LocalMonth,
} from '@ironweek/core/dates/local-date';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { usePlatform } from '../../../platform/PlatformProvider';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/use-theme';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

interface MonthPagerProps {
  month: LocalMonth;
  today: LocalDate;
  onChangeMonth: (month: LocalMonth) => void;
  onSelectDate: (date: LocalDate) => void;
}

/** Steps by one month. Pressing the month opens the system's date picker. */
export function MonthPager({ month, today, onChangeMonth, onSelectDate }: MonthPagerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { colors, scheme } = useTheme();
  const firstDate = `${month}-01`;
  const title = formatDate(firstDate, 'month');
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('progress.history.previousMonth')}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <DateTimePicker
        mode="date"
        value={getDeviceInstant(firstDate)}
        valueText={title}
        maximumDate={getDeviceInstant(today, '23:59')}
        accessibilityLabel={t('progress.history.chooseDate')}
        colorScheme={scheme}
        accentColor={colors.accent}
        onChange={(instant) => onSelectDate(getDeviceDate(instant))}
      >
        <Text variant="heading" isFixedLayout style={styles.title}>
          {title}
        </Text>
      </DateTimePicker>
      <IconButton
        icon={ChevronRight}
        label={t('progress.history.nextMonth')}
        disabled={month >= getMonth(today)}
        onPress={() => onChangeMonth(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { padding: spacing.md } });
