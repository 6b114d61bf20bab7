import type { Person } from '@ironweek/core/community/people';
import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { formatDate, type DateStyle } from '../../locales/date-formats';
import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/error-message';
import { showErrorToast } from '../common/toast';

export function getFirstName({ displayName }: Pick<Person, 'displayName'>): string {
  const [firstWord = ''] = displayName.split(/\s+/);
  // A title or an initial, such as "Dr." or "J", does not name the person.
  return firstWord.length > 1 && !firstWord.endsWith('.') ? firstWord : displayName;
}

export function formatInstantDate(instant: string, style: DateStyle = 'withYear'): string {
  return formatDate(getDeviceDate(new Date(instant)), style);
}

export function getCoachErrorMessage(error: unknown): string {
  return getErrorMessage(error, i18n.t('coach.errors', { returnObjects: true }));
}

export function showCoachErrorToast(error: unknown): void {
  showErrorToast(getCoachErrorMessage(error));
}
