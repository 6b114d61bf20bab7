import { addDays, countDaysBetween, getWeekStart } from '@ironweek/core/dates/local-date';
import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFirstWeekday } from '../../../hooks/use-first-weekday';
import { useSessionSummaries } from '../../../store/sessions';
import { useToday } from '../../../store/today';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/use-theme';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

const WEEK_COUNT = 22;
const CELL_PITCH = 15;
const CELL_GAP = 3;
const CORNER_RADIUS = 3;
const VIEW_WIDTH = WEEK_COUNT * CELL_PITCH - CELL_GAP;
const VIEW_HEIGHT = 7 * CELL_PITCH - CELL_GAP;

/** Draws all of `dayIndexes` as one path, whose stroke rounds the corners. */
function DayCells({ dayIndexes, color }: { dayIndexes: number[]; color: string }) {
  const side = CELL_PITCH - CELL_GAP - 2 * CORNER_RADIUS;
  const squares = dayIndexes.map((dayIndex) => {
    const x = Math.floor(dayIndex / 7) * CELL_PITCH + CORNER_RADIUS;
    const y = (dayIndex % 7) * CELL_PITCH + CORNER_RADIUS;
    return `M${x} ${y}h${side}v${side}h${-side}z`;
  });
  return (
    <Path d={squares.join('')} fill={color} stroke={color} strokeWidth={2 * CORNER_RADIUS} strokeLinejoin="round" />
  );
}

/** One column per week up to today, with the days that have a session filled. */
export function ActivityGrid() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const summaries = useSessionSummaries();
  const startDate = addDays(getWeekStart(today, useFirstWeekday()), -7 * (WEEK_COUNT - 1));
  const trainedDayIndexes = new Set(
    summaries
      .filter(({ date }) => date >= startDate && date <= today)
      .map(({ date }) => countDaysBetween(startDate, date)),
  );
  const otherDayIndexes = range(countDaysBetween(startDate, today) + 1).filter(
    (index) => !trainedDayIndexes.has(index),
  );
  return (
    <Column accessible gap="md" style={styles.container}>
      <View aria-hidden style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
          <DayCells dayIndexes={otherDayIndexes} color={colors.track} />
          <DayCells dayIndexes={[...trainedDayIndexes]} color={colors.accent} />
        </Svg>
      </View>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('account.profile.activityPeriod', { count: WEEK_COUNT })}
        </Text>
        <Text variant="caption" weight="medium">
          {t('account.profile.trainingDays', { count: trainedDayIndexes.size })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  grid: { aspectRatio: VIEW_WIDTH / VIEW_HEIGHT },
});
