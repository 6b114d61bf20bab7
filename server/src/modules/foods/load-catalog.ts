import { buildFoodCatalog, FOOD_CATALOG_VERSION, type CatalogFood } from '@ironweek/catalog/foods/food-catalog';
import { readUsdaFoods } from '@ironweek/catalog/foods/usda-food';
import { listDeletionVariants } from '@ironweek/core/nutrition/food-terms';
import { eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';
import { defineBulkInsert } from '../../database/bulk-insert';
import type { Database } from '../../database/database';
import { resourceDirectories } from '../../resource-directories';
import { foodCatalogVersions, foods, foodTerms } from './tables';

type TermRow = typeof foodTerms.$inferSelect;

const insertFoods = defineBulkInsert(foods, (executor, rows) =>
  executor.insert(foods).select(rows).prepare('insert_foods'),
);
const insertTerms = defineBulkInsert(foodTerms, (executor, rows) =>
  executor.insert(foodTerms).select(rows).prepare('insert_food_terms'),
);

function buildTermRows(catalog: readonly CatalogFood[]): TermRow[] {
  const rowsByTerm = new Map<string, TermRow>();
  for (const { ndbNumber, baseScore, termScores } of catalog) {
    for (const [term, termScore] of Object.entries(termScores)) {
      const row = rowsByTerm.get(term) ?? {
        term,
        deletionVariants: listDeletionVariants(term),
        ndbNumbers: [],
        termScores: [],
        baseScores: [],
      };
      row.ndbNumbers.push(ndbNumber);
      row.termScores.push(termScore);
      row.baseScores.push(baseScore);
      rowsByTerm.set(term, row);
    }
  }
  return [...rowsByTerm.values()];
}

/** Replaces the catalog in one transaction, unless the database already holds this version. */
export async function loadFoodCatalog(database: Database): Promise<void> {
  if (await database.$count(foodCatalogVersions, eq(foodCatalogVersions.version, FOOD_CATALOG_VERSION))) return;
  const catalog = buildFoodCatalog(await readUsdaFoods(resourceDirectories.catalogData));
  await database.transaction(async (transaction) => {
    for (const table of [foods, foodTerms, foodCatalogVersions]) await transaction.delete(table);
    await insertFoods(
      transaction,
      catalog.map((food) => omit(food, ['termScores'])),
    );
    await insertTerms(transaction, buildTermRows(catalog));
    await transaction.insert(foodCatalogVersions).values({ version: FOOD_CATALOG_VERSION });
    await transaction.execute(sql`analyze ${foods}, ${foodTerms}`);
  });
}
