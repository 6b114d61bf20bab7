import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { NutrientDensity } from '@ironweek/core/nutrition/macros';

export const USDA_FILE_NAME = 'usda-sr28.json.gz';

export type UsdaMeasure = [amount: number, description: string, grams: number];

/** One food of the USDA National Nutrient Database for Standard Reference, with its texts and values unchanged. */
export interface UsdaFood extends NutrientDensity {
  ndbNumber: number;
  groupCode: number;
  description: string;
  commonNames: string;
  /** Whether USDA uses the food to code what people report eating in its dietary survey. */
  isSurveyFood: boolean;
  /** The number of laboratory analyses, over all nutrients. USDA analyses widely eaten foods the most. */
  analysisCount: number;
  measures: UsdaMeasure[];
}

export interface UsdaFile {
  source: string;
  license: string;
  foods: UsdaFood[];
}

export async function readUsdaFoods(dataDirectory: string): Promise<UsdaFood[]> {
  const content = gunzipSync(await readFile(join(dataDirectory, USDA_FILE_NAME)));
  return (JSON.parse(content.toString()) as UsdaFile).foods;
}
