import { hasErrorCode } from '../../services/api/api-error';
import { getErrorMessage } from '../../services/api/error-message';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';

/** A network without a route to the server, such as a gym's Wi-Fi before its sign-in page, counts as offline. */
export function RequestErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (hasErrorCode(error, 'network_error')) return <OfflineState onRetry={onRetry} />;
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
