import type { BodyArea } from '@ironweek/core/exercises/taxonomy';
import type { InjuryWarningDetails } from '@ironweek/core/injuries/injury-warning';
import { memoize } from 'es-toolkit/function';
import { i18n } from '../../locales/i18n';
import { formatList } from '../../locales/list-format';

/** `knee and lower back`, for use inside a sentence. */
export function formatBodyAreas(bodyAreas: readonly BodyArea[]): string {
  return formatList(bodyAreas.map((area) => i18n.t(`taxonomy.bodyArea.${area}`).toLocaleLowerCase()));
}

/** `Loads injured knee` */
export const formatInjuryWarning = memoize(
  ({ status, bodyAreas }: InjuryWarningDetails): string =>
    i18n.t(`injuries.warning.${status}`, { areas: formatBodyAreas(bodyAreas) }),
  { getCacheKey: ({ status, bodyAreas }) => [status, ...bodyAreas].join() },
);
