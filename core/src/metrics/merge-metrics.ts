import { z } from 'zod';
import { computeUpdatedAt } from '../sync/changes';
import { type DailyMetric, METRIC_FIELDS, metricValuesSchema } from './schemas';

/** What the unsynced edits of one day's metrics changed. */
export const metricEditSchema = z.object({
  /** Of the version that the first edit started from; empty when there was none. */
  baseUpdatedAt: z.string(),
  /** Has a key for each edited field, with its value in that version. */
  replacedValues: metricValuesSchema,
});
export type MetricEdit = z.infer<typeof metricEditSchema>;

export function trackMetricEdit(
  current: DailyMetric | undefined,
  next: DailyMetric,
  earlierEdit: MetricEdit = { baseUpdatedAt: current?.updatedAt ?? '', replacedValues: {} },
): MetricEdit {
  const editedFields = METRIC_FIELDS.filter((field) => (next[field] ?? null) !== (current?.[field] ?? null));
  const replacedValues = Object.fromEntries(editedFields.map((field) => [field, current?.[field] ?? null]));
  return { ...earlierEdit, replacedValues: { ...replacedValues, ...earlierEdit.replacedValues } };
}

/** Adds to `edited` what another phone has changed in `stored`. A field that both changed has the later value. */
export function mergeMetrics(edited: DailyMetric, edit: MetricEdit, stored: DailyMetric): DailyMetric {
  if (stored.updatedAt <= edit.baseUpdatedAt) return edited;
  const isLater = edited.updatedAt > stored.updatedAt;
  const appliedFields = METRIC_FIELDS.filter(
    (field) => field in edit.replacedValues && (isLater || (stored[field] ?? null) === edit.replacedValues[field]),
  );
  if (!isLater && appliedFields.length === 0) return stored;
  const merged = { ...stored, updatedAt: computeUpdatedAt(Date.parse(edited.updatedAt), stored.updatedAt) };
  for (const field of appliedFields) merged[field] = edited[field] ?? null;
  return merged;
}
