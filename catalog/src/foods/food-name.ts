import { capitalize, upperFirst } from 'es-toolkit/string';
import { BREVITY_RULES, WORD_ORDER_RULES, WORDING_RULES, type RewriteRule } from './name-rules';

const ABBREVIATIONS = /^(USDA|BBQ|KFC|DHA|ARA|BLT|NFS|US|USA)$/;
/** USDA writes brands in capitals. */
const CAPITALIZED_WORD = /\b(?:Mc)?[A-Z][A-Z']+\b/g;

export function applyRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function containsBrand(description: string): boolean {
  return (description.match(CAPITALIZED_WORD) ?? []).some((word) => !ABBREVIATIONS.test(word));
}

function normalizeCase(name: string, description: string): string {
  // The first word of the description is capitalized only because of its position.
  const firstWord = /^[A-Z][a-z]+?(?=s?\b)/.exec(description)?.[0];
  const sentence = firstWord ? name.replace(firstWord, firstWord.toLowerCase()) : name;
  const titledBrands = sentence.replace(CAPITALIZED_WORD, (word) =>
    ABBREVIATIONS.test(word) ? word : word.replace(/[A-Z][A-Z']+/, capitalize),
  );
  return upperFirst(titledBrands.replace(/\s+/g, ' ').replace(/[, ]+$/, ''));
}

/** Lists readable names for a USDA `description`, the shorter one first. */
export function listNameCandidates(description: string): [short: string, complete: string] {
  const completeName = applyRules(description, [...WORDING_RULES, ...WORD_ORDER_RULES]);
  return [
    normalizeCase(applyRules(completeName, BREVITY_RULES), description),
    normalizeCase(completeName, description),
  ];
}
