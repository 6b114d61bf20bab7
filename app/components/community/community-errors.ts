import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/error-message';
import { showErrorToast } from '../common/toast';

export function getCommunityErrorMessage(error: unknown): string {
  return getErrorMessage(error, i18n.t('community.errors', { returnObjects: true }));
}

export function showCommunityFailure(error: unknown): void {
  showErrorToast(getCommunityErrorMessage(error));
}
