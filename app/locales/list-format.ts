import { i18n } from './i18n';

/** `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const last = items[items.length - 1] ?? '';
  return items.length < 2 ? last : i18n.t('common.listConjunction', { others: items.slice(0, -1).join(', '), last });
}
