import type { ImportFormat } from '@ironweek/core/transfer/schemas';
import { METERS_PER_UNIT } from '@ironweek/core/units/distance';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { WORKOUT_CSV_HEADERS } from '../../exports/workout-csv-format';

export type Field = keyof typeof WORKOUT_CSV_HEADERS | 'duration' | 'weightUnit' | 'distanceUnit' | 'category';

/** The column names of Strong (English, German, French, Chinese), Hevy and FitNotes. */
const HEADERS_BY_FIELD: Partial<Record<Field, string[]>> = {
  date: ['Date', 'Datum', '日期', 'start_time'],
  endedAt: ['end_time'],
  duration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée', '时长'],
  sessionName: ['Workout Name', "Nom de l'entraînement", '锻炼名称', 'title'],
  sessionNotes: ['Workout Notes', 'Workout-Notizen', "Notes d'entraînement", '锻炼备注', 'description'],
  exerciseName: ['Exercise Name', 'Name der Übung', "Nom de l'exercice", '运动名称', 'exercise_title', 'Exercise'],
  exerciseNotes: ['Notes', 'Notizen', '备注', 'exercise_notes', 'Comment'],
  category: ['Category'],
  setOrder: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', '设置顺序', 'set_index'],
  setType: ['set_type'],
  weight: ['Weight', 'Gewicht', 'Poids', '重量'],
  weightUnit: ['Weight Unit'],
  reps: ['Reps', 'Wiederh.', '次'],
  distance: ['Distance', 'Entfernung', '距离'],
  distanceUnit: ['Distance Unit'],
  seconds: ['Seconds', 'Sekunden', 'Secondes', '秒', 'duration_seconds', 'Time'],
  rpe: ['RPE'],
  supersetId: ['superset_id'],
};

/** Removes letter case, accents, spaces and punctuation. */
export function foldLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that finds the value whose labels include a given label, compared by `foldLabel`. */
export function createLabelLookup<Value>(entries: [Value, string[]][]): (label: string) => Value | undefined {
  const values = new Map(
    entries.flatMap(([value, labels]) => labels.map((label) => [foldLabel(label), value] as const)),
  );
  return (label) => values.get(label) ?? values.get(foldLabel(label));
}

const findField = createLabelLookup([
  ...Object.entries(WORKOUT_CSV_HEADERS).map(([field, header]) => [field, [header]]),
  ...Object.entries(HEADERS_BY_FIELD),
] as [Field, string[]][]);

export const findWeightUnit = createLabelLookup<WeightUnit>([
  ['kg', ['kg', 'kgs', 'kilos', 'kilograms']],
  ['lb', ['lb', 'lbs', 'pounds']],
]);

export const findMetersPerUnit = createLabelLookup([
  [METERS_PER_UNIT.m, ['m', 'meters', 'metres']],
  [METERS_PER_UNIT.km, ['km', 'kilometers', 'kilometres']],
  [METERS_PER_UNIT.mi, ['mi', 'mile', 'miles']],
  [METERS_PER_UNIT.yd, ['yd', 'yds', 'yards']],
  [0.3048, ['ft', 'feet']],
]);

export interface ColumnLayout {
  format: ImportFormat;
  indexes: Partial<Record<Field, number>>;
  columnCount: number;
  /** The units that the header states. */
  weightUnit?: WeightUnit;
  metersPerUnit?: number;
  /** Whether `1,250` is 1.25. Spreadsheets delimit with semicolons where the comma is the decimal separator. */
  hasDecimalComma?: boolean;
}

export const REQUIRED_FIELDS = ['date', 'exerciseName', 'weight', 'reps'] as const;

function detectFormat(indexes: ColumnLayout['indexes']): ImportFormat {
  if ('sessionId' in indexes && 'startedAt' in indexes) return 'ironweek';
  if ('setType' in indexes) return 'hevy';
  return 'sessionName' in indexes || 'setOrder' in indexes ? 'strong' : 'fitnotes';
}

/** Maps the cells of a header row to fields, in any order. Unknown columns are ignored. */
export function mapColumns(headers: readonly string[]): ColumnLayout {
  const layout: Omit<ColumnLayout, 'format'> = { indexes: {}, columnCount: headers.length };
  for (const [index, header] of headers.entries()) {
    const weightUnit = findWeightUnit(foldLabel(header).replace(/^(weight|gewicht|poids|重量)/, ''));
    const metersPerUnit = findMetersPerUnit(foldLabel(header).replace(/^(distance|entfernung|距离)/, ''));
    const field = weightUnit ? 'weight' : metersPerUnit ? 'distance' : findField(header);
    if (!field || field in layout.indexes) continue;
    layout.indexes[field] = index;
    layout.weightUnit ??= weightUnit;
    layout.metersPerUnit ??= metersPerUnit;
  }
  return { ...layout, format: detectFormat(layout.indexes) };
}

const HEADERLESS_STRONG_COLUMNS =
  'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration'.split(
    ';',
  );

/** Recognises a data row of the one Strong format that occurs without a header. */
export function findHeaderlessLayout(cells: readonly string[]): ColumnLayout | undefined {
  const [date = '', , , setOrder = '', , weightUnit = ''] = cells;
  const isStrongRow =
    [13, 14].includes(cells.length) &&
    /^\d+[-/.]\d+[-/.]\d+ /.test(date) &&
    setOrder.length <= 2 &&
    (weightUnit === '' || findWeightUnit(weightUnit));
  return isStrongRow ? mapColumns(HEADERLESS_STRONG_COLUMNS.slice(0, cells.length)) : undefined;
}
