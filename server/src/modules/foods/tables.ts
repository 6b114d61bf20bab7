import type { Portion } from '@ironweek/core/nutrition/schemas';
import { doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const foods = pgTable('foods', {
  ndbNumber: integer().primaryKey(),
  name: text().notNull(),
  kcalPer100g: doublePrecision('kcal_per_100g').notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
  portions: jsonb().$type<Portion[]>().notNull(),
  baseScore: integer().notNull(),
});

/** The inverted index of `foods`. The three integer arrays are parallel, with one element per food that has `term`. */
export const foodTerms = pgTable(
  'food_terms',
  {
    term: text().primaryKey(),
    deletionVariants: text().array().notNull(),
    ndbNumbers: integer().array().notNull(),
    termScores: integer().array().notNull(),
    baseScores: integer().array().notNull(),
  },
  (table) => [
    index('food_terms_prefix_index').on(table.term.op('text_pattern_ops')),
    index('food_terms_trigram_index').using('gin', table.term.op('gin_trgm_ops')).with({ fastupdate: false }),
    index('food_terms_deletion_variants_index').using('gin', table.deletionVariants).with({ fastupdate: false }),
  ],
);

/** One row: the `FOOD_CATALOG_VERSION` that the two tables above hold. */
export const foodCatalogVersions = pgTable('food_catalog_versions', { version: text().primaryKey() });
