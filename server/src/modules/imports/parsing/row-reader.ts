import { nameSchema, notesSchema } from '@ironweek/core/common/field-schemas';
import type { AdjustedRow, SkippedRow } from '@ironweek/core/transfer/schemas';
import type { ZodString } from 'zod';
import { unescapeCell } from '../../exports/workout-csv-format';
import { type ColumnLayout, type Field, REQUIRED_FIELDS } from './columns';
import type { CsvRow } from './csv-table';
import { reportAdjustedRow, reportSkippedRow, truncateText } from './file-report';
import type { FileReport } from './source-history';

/** FitNotes can leave a comma in an exercise name unquoted, which shifts the category into the weight column. */
function rejoinExerciseName(cells: string[], { format, indexes, columnCount }: ColumnLayout): string[] {
  const { exerciseName: nameIndex = 0, weight: weightIndex = 0 } = indexes;
  const mayBeSplit = cells.length > columnCount || cells[nameIndex]?.includes('(') !== cells[nameIndex]?.includes(')');
  if (format !== 'fitnotes' || !mayBeSplit) return cells;
  const shift = cells.slice(weightIndex).findIndex((cell) => !/^\p{L}/u.test(cell));
  if (shift <= 0) return cells;
  const nameEnd = nameIndex + shift + 1;
  return [...cells.slice(0, nameIndex), cells.slice(nameIndex, nameEnd).join(', '), ...cells.slice(nameEnd)];
}

/** Reads the cells of one row by field, and records the row's problems in `report`. */
export class RowReader {
  readonly line: number;
  private readonly cells: string[];

  constructor(
    row: CsvRow,
    readonly layout: ColumnLayout,
    readonly report: FileReport,
  ) {
    this.line = row.line;
    this.cells = rejoinExerciseName(row.cells, layout);
  }

  get isOwnFormat(): boolean {
    return this.layout.format === 'ironweek';
  }

  /** Some writers omit empty cells at the end of a row. A surplus cell is an unquoted delimiter, which shifts the columns. */
  matchesLayout(): boolean {
    const { indexes, columnCount } = this.layout;
    const cellCount = this.cells.length;
    return cellCount <= columnCount && REQUIRED_FIELDS.every((field) => (indexes[field] ?? 0) < cellCount);
  }

  getCell(field: Field): string {
    const index = this.layout.indexes[field];
    return index === undefined ? '' : (this.cells[index]?.trim() ?? '');
  }

  readName(field: Field, schema = nameSchema): string {
    const text = this.readText(field);
    return this.limitLength(this.isOwnFormat ? text : text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), schema);
  }

  /** Returns `notes` with the text of `field` as a further line, unless `notes` already has that text. */
  appendNotes(notes: string, field: Field): string {
    const cellText = this.readText(field);
    const text = this.isOwnFormat ? cellText : cellText.replace(/\\n|\r\n?/g, '\n').trim();
    if (text === '' || `\n${notes}\n`.includes(`\n${text}\n`)) return notes;
    return this.limitLength(notes ? `${notes}\n${text}` : text, notesSchema);
  }

  /** Returns undefined, so that a reader can `return row.skipRow(…)`. */
  skipRow(reason: SkippedRow['reason'], field?: Field): undefined {
    reportSkippedRow(this.report, { line: this.line, reason, value: field ? this.getCell(field) : '' });
  }

  /** Returns undefined, which replaces the value. */
  omitValue(reason: AdjustedRow['reason'], field: Field): undefined {
    reportAdjustedRow(this.report, { line: this.line, reason, value: this.getCell(field) });
  }

  private readText(field: Field): string {
    const text = this.getCell(field).replaceAll('\0', '');
    return (this.isOwnFormat ? unescapeCell(text) : text.normalize()).trim();
  }

  private limitLength(text: string, { maxLength }: ZodString): string {
    if (maxLength === null || text.length <= maxLength) return text;
    reportAdjustedRow(this.report, { line: this.line, reason: 'text_truncated', value: text });
    return truncateText(text, maxLength).trim();
  }
}
