import { getErrorMessage } from '../../services/api/error-message';
import { showErrorToast } from './toast';

/** Shows the user's text for `error`. Pass it to `catch` on an action that no form awaits. */
export function showFailureToast(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}
