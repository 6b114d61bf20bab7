import { getErrorMessage } from '../../services/api/error-message';
import { showErrorToast } from './toast';

/** Words `error` for the user and shows it. Pass it to `catch` on an action that no form awaits. */
export function showFailureToast(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}
