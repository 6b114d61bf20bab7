import { addDays, countDaysBetween, type LocalDate } from '@ironweek/core/dates/local-date';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatRelativeDate } from '../../locales/date-formats';
import { sizes, spacing } from '../../theme/tokens';
import { DatePickerButton } from './DatePickerButton';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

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
  const title = formatRelativeDate(date, today, 'withWeekday');
  const isTitleRelative = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <Row justify="space-between" style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.datePager.previous')}
        disabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <DatePickerButton
        value={date}
        valueText={title}
        minDate={MIN_DATE}
        maxDate={maxDate}
        accessibilityLabel={t('common.datePager.choose')}
        onChange={onChange}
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
      </DatePickerButton>
      <IconButton
        icon={ChevronRight}
        label={t('common.datePager.next')}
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
