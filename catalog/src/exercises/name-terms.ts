import { groupBy, uniq } from 'es-toolkit/array';

/** Terms that are written as one word or as several. The canonical form is the concatenation. */
const COMPOUND_TERMS = [
  'body weight',
  'chin up',
  'cross over',
  'dead lift',
  'face pull',
  'high to low',
  'hyper extension',
  'kettle bell',
  'kick back',
  'low to high',
  'over head',
  'press down',
  'press up',
  'pull down',
  'pull over',
  'pull up',
  'push down',
  'push up',
  'roll out',
  'sit up',
  'skull crusher',
  'step up',
  't bar',
];

const TERM_BY_PHRASE = new Map([
  ...COMPOUND_TERMS.map((phrase) => [phrase, phrase.replaceAll(' ', '')] as const),
  ['ez bar', 'ez'],
  ['machine plate', 'machine'],
  ['plate loaded', 'machine'],
  ['resistance band', 'band'],
  ['smith machine', 'smith'],
]);
const PHRASE_PATTERN = new RegExp(`\\b(${[...TERM_BY_PHRASE.keys()].join('|')})\\b`, 'g');

/** Keys and values are singular. */
const TERM_BY_SYNONYM = new Map([
  ['banded', 'band'],
  ['bb', 'barbell'],
  ['bw', 'bodyweight'],
  ['calve', 'calf'],
  ['db', 'dumbbell'],
  ['deltoid', 'delt'],
  ['dumbell', 'dumbbell'],
  ['flye', 'fly'],
  ['kb', 'kettlebell'],
  ['single', 'one'],
]);

const SPELLINGS_BY_TERM = new Map(Object.entries(groupBy([...TERM_BY_PHRASE, ...TERM_BY_SYNONYM], ([, term]) => term)));

/** Returns the lower-case words of `text`, without diacritics and punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

function singularizeWord(word: string): string {
  return word.length < 3
    ? word
    : word
        .replace(/(ch|ss)es$/, '$1')
        .replace(/ies$/, 'y')
        .replace(/([^s])s$/, '$1');
}

/** Returns the canonical terms of an exercise name or query: `DB Pull-Overs` gives `dumbbell` and `pullover`. */
export function extractNameTerms(text: string): string[] {
  const words = splitWords(text)
    .map(singularizeWord)
    .map((word) => TERM_BY_SYNONYM.get(word) ?? word);
  const canonicalText = words.join(' ').replace(PHRASE_PATTERN, (phrase) => TERM_BY_PHRASE.get(phrase) ?? phrase);
  return canonicalText === '' ? [] : uniq(canonicalText.split(' '));
}

/** Returns the words of the other spellings of a canonical `term`: `pulldown` gives `pull` and `down`. */
export function listOtherSpellings(term: string): string[] {
  return SPELLINGS_BY_TERM.get(term)?.flatMap(([spelling]) => spelling.split(' ')) ?? [];
}

/** Returns a key that is equal for names that differ only in spelling, punctuation, plurals or word order. */
export function normalizeExerciseName(name: string): string {
  return extractNameTerms(name).sort().join(' ');
}
