import {
  addDays,
  countDaysBetween,
  getDeviceDate,
  getDeviceInstant,
  type LocalDate,
} from '@ironweek/core/dates/local-date';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatRelativeDate } from '../../locales/date-formats';
import { usePlatform } from '../../platform/PlatformProvider';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const MIN_DATE = '2000-01-01';

interface DatePagerProps {
  date: LocalDate;
  today: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Steps by one day. Pressing the date opens the system's picker. */
export function DatePager({ date, today, maxDate, onChange }: DatePagerProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { colors, scheme } = useTheme();
  const title = formatRelativeDate(date, today, 'withWeekday');
  const isTitleRelative = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <Row justify="space-between" style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('nutrition.pager.previous')}
        disabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <DateTimePicker
        mode="date"
        value={getDeviceInstant(date)}
        valueText={title}
        minimumDate={getDeviceInstant(MIN_DATE, '00:00')}
        maximumDate={getDeviceInstant(maxDate, '23:59')}
        accessibilityLabel={t('nutrition.pager.choose')}
        colorScheme={scheme}
        accentColor={colors.accent}
        onChange={(instant) => onChange(getDeviceDate(instant))}
      >
        <Row gap="sm" style={styles.date}>
          <Text variant="heading" isFixedLayout>
            {title}
          </Text>
          {isTitleRelative && (
            <Text variant="bodyLarge" color="textSecondary" isFixedLayout>
              {formatDate(date, 'withWeekday')}
            </Text>
          )}
        </Row>
      </DateTimePicker>
      <IconButton
        icon={ChevronRight}
        label={t('nutrition.pager.next')}
        disabled={date >= maxDate}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: spacing.sm },
  date: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
