import type { LocalDate } from '@ironweek/core/dates/local-date';
import { deleteOverrides, listAdjustedDates, repeatWeek } from '@ironweek/core/planner/plan-edits';
import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import CalendarSync from '@lucide/icons/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { commitPlanChanges } from './commit-plan-changes';

/** Offers to keep or revert the one-off changes of the week that starts on `weekStart`. */
export function AdjustedWeekCard({ context, weekStart }: { context: PlannerContext; weekStart: LocalDate }) {
  const { t } = useTranslation();
  const adjustedDates = listAdjustedDates(context, weekStart);
  if (adjustedDates.length === 0) return null;
  return (
    <Card padding="md">
      <Column gap="md">
        <Row gap="md">
          <Icon icon={CalendarSync} />
          <Text variant="label" style={styles.title}>
            {t('planner.adjusted.title')}
          </Text>
        </Row>
        <Row gap="sm" wrap>
          <Button
            variant="secondary"
            size="medium"
            label={t('planner.adjusted.reset')}
            style={styles.action}
            onPress={() => commitPlanChanges(deleteOverrides(context, adjustedDates), t('planner.toast.weekReset'))}
          />
          <Button
            variant="tinted"
            size="medium"
            label={t('planner.adjusted.repeat')}
            style={styles.action}
            onPress={() => commitPlanChanges(repeatWeek(context, weekStart), t('planner.toast.weekRepeated'))}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, action: { flexGrow: 1 } });
