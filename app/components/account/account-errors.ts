import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/error-message';

export function getAccountErrorMessage(error: unknown): string {
  return getErrorMessage(error, i18n.t('account.errors', { returnObjects: true }));
}
