import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { deburr } from 'es-toolkit/string';

/** A shorter term has too many neighbours to be corrected. */
export const MIN_CORRECTABLE_LENGTH = 4;

const STOP_WORDS = new Set(['a', 'an', 'and', 'as', 'for', 'from', 'in', 'of', 'on', 'or', 'the', 'to', 'with']);
// Everything in ASCII but letters and digits, so that names in other scripts keep their words.
const SEPARATORS = /[^a-z0-9\u00c0-\ud7ff]+/;

/** Maps the singular and the plural of `word` to one stem, which is not always a word: `cookies` becomes `cooki`. */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  const singular = word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(o|ch|sh|ss|x)es$/, '$1')
    .replace(/([^su])s$/, '$1');
  return singular.length > 3 ? singular.replace(/([^aeiou])(y|ie)$/, '$1i').replace(/che$/, 'ch') : singular;
}

/** Splits a food name or a query into its distinct search terms. */
export function listFoodTerms(text: string): string[] {
  const words = deburr(text).toLowerCase().replace(/['’]/g, '').split(SEPARATORS);
  return uniq(words.filter((word) => word !== '' && !STOP_WORDS.has(word)).map(stemWord));
}

/** Lists `term` and its forms without one character. Terms that are one typo apart share a variant. */
export function listDeletionVariants(term: string): string[] {
  return uniq([term, ...range(term.length).map((index) => term.slice(0, index) + term.slice(index + 1))]);
}

// Stricter than the catalog's correction, which applies only to unknown terms: `beer` must not match `beef`.
function isTypoOf(queryTerm: string, term: string): boolean {
  if (queryTerm[0] !== term[0] || Math.min(queryTerm.length, term.length) <= MIN_CORRECTABLE_LENGTH) return false;
  const variants = listDeletionVariants(term);
  return listDeletionVariants(queryTerm).some((variant) => variants.includes(variant));
}

/** Whether each of `queryTerms` starts a word of `name` or is one typo away from one. */
export function matchesFoodName(queryTerms: readonly string[], name: string): boolean {
  const terms = listFoodTerms(name);
  return queryTerms.every((queryTerm) => terms.some((term) => term.startsWith(queryTerm) || isTypoOf(queryTerm, term)));
}
