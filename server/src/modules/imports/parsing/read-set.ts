import { roundToDecimals } from '@ironweek/core/common/math';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_SEC,
  MAX_REPS,
  setEntrySchema,
  type SetType,
  supersetIdSchema,
} from '@ironweek/core/sessions/schemas';
import type { ImportOptions } from '@ironweek/core/transfer/schemas';
import { convertFromKg, convertToKg, MAX_WEIGHT_KG } from '@ironweek/core/units/weight';
import { createLabelLookup, type Field, findMetersPerUnit, findWeightUnit } from './columns';
import { isAmbiguousNumber, parseDurationSec, parseNumberCell, splitUnitSuffix } from './numbers';
import type { RowReader } from './row-reader';
import type { SetFields } from './source-history';

/** Strong writes these in its set order column. The French `É` is échec. */
const findRowType = createLabelLookup<SetType | 'rest' | 'note'>([
  ['warmup', ['W']],
  ['drop', ['D']],
  ['failure', ['F', 'É']],
  ['rest', ['Rest Timer', 'Ruhezeit']],
  ['note', ['Note', 'Notiz']],
]);

const findSetType = createLabelLookup<SetType>([
  ['working', ['', 'normal', 'working']],
  ['warmup', ['warmup']],
  ['drop', ['dropset', 'drop']],
  ['failure', ['failure']],
]);

const findRepsUnit = createLabelLookup([['reps', ['rep', 'reps', 'repetitions', 'x', 'Wdh', '次']]]);

/** Returns undefined when the row is skipped. */
export function readRowType(row: RowReader): SetType | 'rest' | 'note' | undefined {
  const setOrder = row.getCell('setOrder');
  if (setOrder === '' && row.isOwnFormat && row.getCell('reps') === '') return 'note';
  const isNumbered = parseNumberCell(setOrder, 'integer') !== null;
  const rowType = isNumbered ? findSetType(row.getCell('setType')) : findRowType(setOrder);
  if (rowType) return rowType;
  if (!isNumbered && setOrder.length > 1) return row.skipRow('unknown_row_type', 'setOrder');
  row.omitValue('unknown_set_type', isNumbered ? 'setType' : 'setOrder');
  return 'working';
}

function checkNumber(row: RowReader, field: Field, value: number | null, maxValue: number): number | undefined {
  if (value === null) return row.skipRow('invalid_number', field);
  return value > maxValue ? row.skipRow('out_of_range', field) : value;
}

function readDecimal(row: RowReader, field: Field, text: string, maxValue: number): number | undefined {
  if (!row.layout.hasDecimalComma && isAmbiguousNumber(text, maxValue)) return row.skipRow('ambiguous_number', field);
  return checkNumber(row, field, parseNumberCell(text, 'decimal'), maxValue);
}

function readWeightKg(row: RowReader, exerciseName: string, options: ImportOptions): number | undefined {
  const { report } = row;
  const unitText = row.getCell('weightUnit');
  const cell = splitUnitSuffix(row.getCell('weight'), findWeightUnit);
  const statedUnit = cell.unit ?? (unitText ? findWeightUnit(unitText) : row.layout.weightUnit);
  // Only a dry run proceeds without a unit. Pounds have the wider range, so it skips no row that either unit allows.
  const unit = statedUnit ?? options.weightUnit ?? 'lb';
  const weight = readDecimal(row, 'weight', cell.numberText, convertFromKg(MAX_WEIGHT_KG, unit));
  if (!weight) return weight;
  if (unitText && !statedUnit) return row.skipRow('unknown_weight_unit', 'weightUnit');

  if (!statedUnit) {
    report.needsWeightUnit = true;
    if (weight > (report.weightExample?.weight ?? 0)) report.weightExample = { exerciseName, weight };
  } else if (!report.statedWeightUnits.includes(statedUnit)) {
    report.statedWeightUnits.push(statedUnit);
  }
  return convertToKg(weight, unit);
}

/** Returns null for a distance without a known unit, and undefined when the row is skipped. */
function readDistanceM(row: RowReader, options: ImportOptions): number | null | undefined {
  const unitText = row.getCell('distanceUnit');
  const cell = splitUnitSuffix(row.getCell('distance'), findMetersPerUnit);
  const statedMetersPerUnit = cell.unit ?? (unitText ? findMetersPerUnit(unitText) : row.layout.metersPerUnit);
  const metersPerUnit = statedMetersPerUnit ?? (options.distanceUnit && findMetersPerUnit(options.distanceUnit));
  const distance = readDecimal(row, 'distance', cell.numberText, MAX_DISTANCE_M / (metersPerUnit ?? 1));
  if (!distance) return distance;
  if (!statedMetersPerUnit) row.report.needsDistanceUnit = true;
  if (metersPerUnit) return metersPerUnit === 1 ? distance : roundToDecimals(distance * metersPerUnit, 3);
  row.omitValue('unknown_distance_unit', 'distance');
  return null;
}

function readRpe(row: RowReader): number | undefined {
  const rpe = parseNumberCell(row.getCell('rpe'), 'decimal');
  if (rpe === 0) return undefined;
  return setEntrySchema.shape.rpe.safeParse(rpe).data ?? row.omitValue('invalid_rpe', 'rpe');
}

/** Other apps write 0 for an absent value; Ironweek leaves the cell empty. */
function omitAbsentValue(row: RowReader, field: Field, value: number | null): number | undefined {
  return value === null || (row.isOwnFormat ? row.getCell(field) === '' : value === 0) ? undefined : value;
}

/** Returns undefined when the row is skipped. */
export function readSet(
  row: RowReader,
  type: SetType,
  exerciseName: string,
  options: ImportOptions,
): SetFields | undefined {
  const repsText = splitUnitSuffix(row.getCell('reps'), findRepsUnit).numberText;
  const reps = checkNumber(row, 'reps', parseNumberCell(repsText, 'integer'), MAX_REPS);
  if (reps === undefined) return undefined;
  const durationSec = checkNumber(row, 'seconds', parseDurationSec(row.getCell('seconds')), MAX_DURATION_SEC);
  if (durationSec === undefined) return undefined;
  const weightKg = readWeightKg(row, exerciseName, options);
  if (weightKg === undefined) return undefined;
  const distanceM = readDistanceM(row, options);
  if (distanceM === undefined) return undefined;
  return {
    type,
    done: !/^(no|false|0)$/i.test(row.getCell('done')),
    weightKg,
    reps,
    durationSec: omitAbsentValue(row, 'seconds', durationSec),
    distanceM: omitAbsentValue(row, 'distance', distanceM),
    rpe: readRpe(row),
    supersetId: row.readName('supersetId', supersetIdSchema) || undefined,
  };
}
