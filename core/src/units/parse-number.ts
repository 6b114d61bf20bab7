/** `groupedDecimal` is for amounts that reach thousands and never need three decimals, such as grams and calories. */
export type NumberKind = 'integer' | 'decimal' | 'groupedDecimal';

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d*)$/;
const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses the text of a number field, with a point or a comma as the decimal separator. Unless `kind` is `decimal`, a
 * separator before three digits groups thousands. Returns null when `text` is not a non-negative number of that `kind`.
 */
export function parseNumberInput(text: string, kind: NumberKind): number | null {
  const compactText = text.trim().replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  if (kind !== 'decimal' && GROUPED_INTEGER.test(compactText)) return Number(compactText.replace(/[.,]/g, ''));

  const ungroupedText = compactText.replace(
    GROUPED_DECIMAL,
    (_match, integerPart: string, _separator, fractionPart: string) =>
      `${integerPart.replace(/[.,]/g, '')}.${fractionPart}`,
  );
  if (!PLAIN_DECIMAL.test(ungroupedText)) return null;
  const value = Number(ungroupedText.replace(',', '.'));
  return kind === 'integer' && !Number.isInteger(value) ? null : value;
}
