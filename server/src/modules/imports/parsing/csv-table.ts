import { finished } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { attempt } from 'es-toolkit/util';
import { ApiError } from '../../../common/api-error';
import { iterateCooperatively } from '../../../common/iterate-cooperatively';
import { type ColumnLayout, findHeaderlessLayout, mapColumns, REQUIRED_FIELDS } from './columns';

const CHUNK_BYTES = 8 * 1024;
const MAX_ROW_LENGTH = 256 * 1024;
const MAX_HEADER_LINE = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAK = /\r\n|\n|\r/g;
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

export interface CsvTable {
  layout: ColumnLayout;
  /** Calls `visitRow` for each data row, without blocking the event loop. */
  readRows(visitRow: (row: CsvRow) => void): Promise<void>;
}

interface TableStart {
  layout: ColumnLayout;
  delimiter: string;
  /** The number of lines before the first data row. */
  lineCount: number;
}

function* decodeChunks(content: Buffer): Generator<string, undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
      const end = offset + CHUNK_BYTES;
      yield decoder.decode(content.subarray(offset, end), { stream: end < content.length });
    }
  } catch {
    throw new ApiError('import_not_utf8', 'file is not valid UTF-8 text; save it as CSV with the UTF-8 encoding');
  }
}

function findTableStart(lines: readonly string[]): TableStart {
  let fewestMissingFields: readonly string[] = REQUIRED_FIELDS;
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = attempt(() => parseSync(line, { ...CSV_OPTIONS, delimiter })[0])[1] ?? [];
      const headerlessLayout = findHeaderlessLayout(cells);
      const isFirstRow = lines.slice(0, index).every((previousLine) => !previousLine.includes(delimiter));
      if (headerlessLayout && isFirstRow) return { layout: headerlessLayout, delimiter, lineCount: index };
      const layout = mapColumns(cells);
      const missingFields = REQUIRED_FIELDS.filter((field) => !(field in layout.indexes));
      if (missingFields.length === 0) return { layout, delimiter, lineCount: index + 1 };
      if (missingFields.length < fewestMissingFields.length) fewestMissingFields = missingFields;
    }
  }
  throw new ApiError(
    'import_unknown_format',
    `file is not a CSV export of Strong, Hevy, FitNotes or Ironweek: its header has no column for ${fewestMissingFields.join(', ')}`,
  );
}

async function parseRows(chunks: Iterable<string>, start: TableStart, visitRow: (row: CsvRow) => void): Promise<void> {
  let nextLine = start.lineCount + 1;
  let pendingLength = 0;
  const rows: CsvRow[] = [];
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: start.delimiter,
    skip_empty_lines: true,
    // The parser's own `lines` counts a quoted CRLF twice.
    on_record(cells, { empty_lines: emptyLineCount }) {
      rows.push({ line: nextLine + emptyLineCount, cells });
      nextLine += 1 + (cells.join().match(LINE_BREAK)?.length ?? 0);
      pendingLength = 0;
      return null;
    },
  });
  const isWellFormed = finished(parser.resume()).then(
    () => true,
    () => false,
  );
  const createSyntaxError = () =>
    new ApiError(
      'import_malformed',
      `the row on line ${nextLine + parser.info.empty_lines} has an unbalanced quote or exceeds ${MAX_ROW_LENGTH} characters`,
    );
  const flushRows = () => rows.splice(0).forEach(visitRow);

  await iterateCooperatively(chunks, (chunk) => {
    pendingLength += chunk.length;
    parser.write(chunk);
    if (parser.errored || pendingLength > MAX_ROW_LENGTH) throw createSyntaxError();
    flushRows();
  });
  parser.end();
  if (!(await isWellFormed)) throw createSyntaxError();
  flushRows();
}

/** Finds the header and the delimiter of `content`. Lines above the header are ignored. */
export function openCsvTable(content: Buffer): CsvTable {
  const chunks = decodeChunks(content);
  const firstChunk = chunks.next().value ?? '';
  if (firstChunk.trim() === '') throw new ApiError('import_empty', 'file is empty');
  const lines = firstChunk.split(/(?<=\n|\r(?!\n))/);
  const start = findTableStart(lines);
  function* listDataChunks() {
    yield lines.slice(start.lineCount).join('');
    yield* chunks;
  }
  return {
    layout: { ...start.layout, hasDecimalComma: start.delimiter === ';' },
    readRows: (visitRow) => parseRows(listDataChunks(), start, visitRow),
  };
}
