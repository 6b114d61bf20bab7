import {
  type AdjustedRow,
  type ImportFormat,
  MAX_REPORTED_ROWS,
  type SkippedRow,
} from '@ironweek/core/transfer/schemas';
import type { FileReport } from './source-history';

const MAX_VALUE_LENGTH = 40;

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function createFileReport(format: ImportFormat): FileReport {
  return {
    format,
    statedWeightUnits: [],
    needsWeightUnit: false,
    needsDistanceUnit: false,
    weightExample: null,
    skippedRows: [],
    skippedRowCount: 0,
    adjustedRows: [],
    adjustedRowCount: 0,
  };
}

function appendRow<Row extends { value: string }>(rows: Row[], row: Row): void {
  if (rows.length < MAX_REPORTED_ROWS) rows.push({ ...row, value: truncateText(row.value, MAX_VALUE_LENGTH) });
}

export function reportSkippedRow(report: FileReport, row: SkippedRow): void {
  report.skippedRowCount += 1;
  appendRow(report.skippedRows, row);
}

export function reportAdjustedRow(report: FileReport, row: AdjustedRow): void {
  report.adjustedRowCount += 1;
  appendRow(report.adjustedRows, row);
}
