import { addMonths, getMonth, type LocalDate, type LocalMonth } from '@ironweek/core/dates/local-date';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { spacing } from '../../../theme/tokens';
import { DatePickerButton } from '../../common/DatePickerButton';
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
  const firstDate = `${month}-01`;
  const title = formatDate(firstDate, 'month');
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('progress.history.previousMonth')}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <DatePickerButton
        value={firstDate}
        valueText={title}
        maxDate={today}
        accessibilityLabel={t('progress.history.chooseDate')}
        onChange={onSelectDate}
      >
        <Text variant="heading" isFixedLayout style={styles.title}>
          {title}
        </Text>
      </DatePickerButton>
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
