import { getMonth, type LocalDate, type LocalMonth } from '@ironweek/core/dates/local-date';
import { listMonthWeeks } from '@ironweek/core/progress/month-grid';
import { compact } from 'es-toolkit/array';
import { View } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatCount } from '../progress-text';

export interface DayActivity {
  sessionCount: number;
  recordCount: number;
}

interface MonthGridProps {
  month: LocalMonth;
  today: LocalDate;
  firstWeekday: number;
  selectedDate: LocalDate | null;
  getActivity: (date: LocalDate) => DayActivity;
  onSelectDate: (date: LocalDate) => void;
}

function MonthDay({ date, today, selectedDate, getActivity, onSelectDate }: MonthGridProps & { date: LocalDate }) {
  const styles = useStyles();
  const { sessionCount, recordCount } = getActivity(date);
  const isTrained = sessionCount > 0;
  const isSelected = date === selectedDate;
  const idleColor = date > today ? 'textMuted' : isTrained ? 'accent' : 'textPrimary';
  const label = compact([
    formatDate(date, 'long'),
    sessionCount && formatCount('workout', sessionCount),
    recordCount && formatCount('record', recordCount),
  ]).join(', ');
  return (
    <FlatPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={date > today && !isTrained}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      <View
        collapsable={false}
        style={[styles.day, isTrained && styles.trained, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text
          color={isSelected ? 'onAccent' : idleColor}
          weight={isTrained || isSelected ? 'bold' : 'regular'}
          isFixedLayout
        >
          {Number(date.slice(8))}
        </Text>
        {recordCount > 0 && <View style={styles.recordDot} />}
      </View>
    </FlatPressable>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const styles = useStyles();
  const weeks = listMonthWeeks(props.month, props.firstWeekday);
  return (
    <View>
      <Row aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="textMuted" align="center" isFixedLayout style={styles.weekday}>
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, dayIndex) =>
            getMonth(date) === props.month ? (
              <MonthDay key={dayIndex} date={date} {...props} />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints, tintBorders }) => ({
  weekday: { flex: 1, lineHeight: 24 },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  trained: { borderWidth: 1, borderColor: tintBorders.accent, backgroundColor: tints.accent },
  today: { borderWidth: 1.5, borderColor: colors.textPrimary },
  selected: { borderWidth: 0, backgroundColor: colors.accent },
  recordDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.record,
  },
}));
