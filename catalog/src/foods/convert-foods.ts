/** Converts the ASCII files of USDA SR28, in the directory given as the first argument, to the catalog's data file. */
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { USDA_FILE_NAME, type UsdaFile, type UsdaFood } from './usda-food';

const NUTRIENT_NUMBERS = { kcalPer100g: '208', proteinG: '203', carbsG: '205', fatG: '204' };

const [, , inputDirectory = ''] = process.argv;
if (!inputDirectory) throw new Error('usage: npm run convert-foods -w catalog -- <directory with FOOD_DES.txt>');

/** `columns` names the leading columns of the file. */
async function readTable<Column extends string>(fileName: string, columns: Column[]) {
  const text = await readFile(resolve(process.env.INIT_CWD ?? '', inputDirectory, fileName), 'latin1');
  // Tildes quote the text fields, but also occur unescaped inside them. No field contains a caret.
  const rows: unknown = parse(text.replaceAll('~', ''), {
    delimiter: '^',
    quote: false,
    columns,
    relaxColumnCountMore: true,
  });
  return rows as Record<Column, string>[];
}

const descriptionRows = await readTable('FOOD_DES.txt', [
  'id',
  'groupCode',
  'description',
  'abbreviation',
  'commonNames',
  'manufacturer',
  'survey',
]);
const nutrientRowsById = groupBy(
  await readTable('NUT_DATA.txt', ['id', 'nutrientNumber', 'value', 'analysisCount']),
  (row) => row.id,
);
const measureRowsById = groupBy(
  await readTable('WEIGHT.txt', ['id', 'sequence', 'amount', 'description', 'grams']),
  (row) => row.id,
);

const foods = descriptionRows.map(({ id, groupCode, description, commonNames, survey }): UsdaFood => {
  const nutrientRows = nutrientRowsById[id] ?? [];
  function getValue(field: keyof typeof NUTRIENT_NUMBERS): number {
    const row = nutrientRows.find(({ nutrientNumber }) => nutrientNumber === NUTRIENT_NUMBERS[field]);
    if (!row) throw new Error(`food ${id} has no value for ${field}`);
    return Number(row.value);
  }
  const measureRows = sortBy(measureRowsById[id] ?? [], [(row) => Number(row.sequence)]);
  return {
    ndbNumber: Number(id),
    groupCode: Number(groupCode),
    description,
    commonNames,
    isSurveyFood: survey === 'Y',
    analysisCount: sumBy(nutrientRows, (row) => Number(row.analysisCount)),
    kcalPer100g: getValue('kcalPer100g'),
    proteinG: getValue('proteinG'),
    carbsG: getValue('carbsG'),
    fatG: getValue('fatG'),
    measures: measureRows.map((row) => [Number(row.amount), row.description, Number(row.grams)]),
  };
});

const file: UsdaFile = {
  source:
    'U.S. Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Release 28 (2015).',
  license: 'Public domain',
  foods,
};
const outputPath = resolve(import.meta.dirname, '../../data', USDA_FILE_NAME);
await writeFile(outputPath, gzipSync(JSON.stringify(file), { level: 9 }));
console.log(`Wrote ${foods.length} foods to ${outputPath}`);
