import type { LocalDate } from '@ironweek/core/dates/local-date';
import { METRIC_RANGES, metricValuesSchema, type DailyMetric, type MetricField } from '@ironweek/core/metrics/schemas';
import { hasMetricValues, listMetricPoints } from '@ironweek/core/metrics/trends';
import { useStore } from '@tanstack/react-form';
import { useNavigation } from '@react-navigation/native';
import { omitBy } from 'es-toolkit/object';
import { isEqual, isNull } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DatePager } from '../../components/common/DatePager';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { useAppForm } from '../../components/common/form/use-app-form';
import { useSyncedDefaultValues } from '../../components/common/form/use-synced-default-values';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { showToast, showUndoToast } from '../../components/common/toast';
import { EnergyPicker } from '../../components/metrics/EnergyPicker';
import { formatMetric } from '../../components/metrics/metric-formats';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { confirmDiscardChanges, useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatDate } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import type { MetricsParamList } from '../../navigation/routes/metrics';
import { saveEntity, updateEntity } from '../../store/entities';
import { useToday } from '../../store/today';
import { spacing } from '../../theme/tokens';
import { MetricsHeader } from './MetricsHeader';

interface MetricsLogSectionProps {
  date: LocalDate;
  /** The metrics of `date` and of the days before it. */
  metrics: readonly DailyMetric[];
}

export function MetricsLogSection({ date, metrics }: MetricsLogSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DailyMetrics'>['navigation']>();
  const today = useToday();
  const { unit } = useWeightFormat();
  const storedMetric = metrics.find((metric) => metric.date === date);
  const { weightKg = null, sleepHours = null, energy = null, restingHr = null } = storedMetric ?? {};
  const defaultValues = { weightKg, sleepHours, energy, restingHr };

  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(metricValuesSchema),
    async onSubmit({ value }) {
      // An empty form is saved too, because a deletion would also remove the values that another phone has logged.
      await saveEntity('metric', { date, ...value });
      if (hasMetricValues(value)) {
        showToast({ message: t('metrics.saved'), tone: 'success' });
        // A past day stays open, because the user is likely to fill in its neighbours too.
        if (date === today) navigation.setParams({ section: 'trends' });
      } else {
        const clearedValues = omitBy(defaultValues, isNull);
        showUndoToast(t('metrics.cleared'), () =>
          updateEntity('metric', date, (current) => ({ ...current, date, ...clearedValues })),
        );
      }
    },
  });
  useSyncedDefaultValues(form, defaultValues);
  const hasChanges = useStore(form.store, ({ values }) => !isEqual(values, defaultValues));
  useUnsavedChangesGuard(hasChanges);

  async function leaveForm(params: NonNullable<MetricsParamList['DailyMetrics']>) {
    if (!hasChanges || (await confirmDiscardChanges())) navigation.setParams(params);
  }

  function getFieldTexts(field: MetricField) {
    const previousPoint = listMetricPoints(metrics, field)
      .filter((point) => point.date < date)
      .at(-1);
    const hint =
      previousPoint &&
      t('metrics.previous', {
        value: formatMetric(field, previousPoint.value, unit),
        date: formatDate(previousPoint.date),
      });
    return { label: t(`metrics.field.${field}`), hint };
  }

  return (
    <Screen
      header={
        <>
          <MetricsHeader section="log" onChange={(section) => leaveForm({ section })} />
          <DatePager date={date} today={today} maxDate={today} onChange={(nextDate) => leaveForm({ date: nextDate })} />
        </>
      }
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('metrics.save')} disabled={!hasChanges} />
        </form.AppForm>
      }
      contentStyle={styles.content}
    >
      <form.AppField name="weightKg">
        {(field) => (
          <field.WeightField
            {...getFieldTexts('weightKg')}
            minKg={METRIC_RANGES.weightKg.min}
            maxKg={METRIC_RANGES.weightKg.max}
          />
        )}
      </form.AppField>
      <form.AppField name="sleepHours">
        {(field) => (
          <field.NumberField
            {...getFieldTexts('sleepHours')}
            {...METRIC_RANGES.sleepHours}
            unit={t('metrics.unit.sleepHours')}
          />
        )}
      </form.AppField>
      <form.Field name="energy">
        {(field) => <EnergyPicker value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.AppField name="restingHr">
        {(field) => (
          <field.NumberField
            {...getFieldTexts('restingHr')}
            {...METRIC_RANGES.restingHr}
            unit={t('metrics.unit.restingHr')}
            kind="integer"
          />
        )}
      </form.AppField>
      <Text variant="caption" color="textSecondary">
        {t('metrics.optional')}
      </Text>
      <SyncBadge type="metric" entityKey={date} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xs } });
