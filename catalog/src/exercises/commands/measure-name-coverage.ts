// Prints what each name of a CSV file resolves to, and the share of logged sets that resolve.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { resolveExerciseName, suggestExercisesForName } from '../resolve-exercise-name';

/** A name that occurs in one export only is usually one person's own label. */
const MIN_FILE_COUNT = 2;
const countSchema = z.coerce.number().int().positive();
const rowsSchema = z.array(z.object({ name: z.string(), setCount: countSchema, fileCount: countSchema }));

function describeResolution(name: string): string {
  return (
    resolveExerciseName(name)?.id ??
    `unresolved; suggestions: ${suggestExercisesForName(name)
      .map(({ id }) => id)
      .join(', ')}`
  );
}

function printCoverage(csvPath: string): void {
  const rows = rowsSchema
    .parse(parse(readFileSync(csvPath), { columns: true, bom: true }))
    .filter(({ fileCount }) => fileCount >= MIN_FILE_COUNT);
  if (rows.length === 0) throw new Error(`${csvPath} has no row with a fileCount of at least ${MIN_FILE_COUNT}`);
  for (const { name, setCount } of rows) console.log(`${setCount}\t${name}\t${describeResolution(name)}`);

  const resolvedRows = rows.filter(({ name }) => resolveExerciseName(name));
  const resolvedSetCount = sumBy(resolvedRows, ({ setCount }) => setCount);
  const totalSetCount = sumBy(rows, ({ setCount }) => setCount);
  const percentage = ((100 * resolvedSetCount) / totalSetCount).toFixed(1);
  console.log(
    `Resolved ${resolvedRows.length} of ${rows.length} names and ${resolvedSetCount} of ${totalSetCount} sets (${percentage}%)`,
  );
}

const [pathArgument] = process.argv.slice(2);
if (pathArgument) {
  // npm runs a workspace script in the workspace directory and reports the caller's in INIT_CWD.
  printCoverage(resolve(process.env.INIT_CWD ?? '.', pathArgument));
} else {
  console.error('Usage: npm run name-coverage -w catalog -- <CSV file with the columns name, setCount, fileCount>');
  process.exitCode = 2;
}
