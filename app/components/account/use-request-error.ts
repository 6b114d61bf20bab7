import { useState } from 'react';
import { hasErrorCode } from '../../services/api/api-error';
import { getErrorMessage } from '../../services/api/error-message';

/**
 * Holds the error of a form's request. An API error with one of `fieldCodes` appears in `fieldErrors`, for display at
 * its field, and any other in `formError`.
 */
export function useRequestError<Code extends string>(...fieldCodes: Code[]) {
  const [error, setRequestError] = useState<unknown>(null);
  const message = error === null ? undefined : getErrorMessage(error);
  const fieldCode = fieldCodes.find((code) => hasErrorCode(error, code));
  const fieldErrors: Partial<Record<Code, string>> = {};
  if (fieldCode) fieldErrors[fieldCode] = message;
  return {
    fieldErrors,
    formError: fieldCode ? undefined : message,
    setRequestError,
    /** The form's `listeners` option, which clears the error on the next edit. */
    listeners: { onChange: () => setRequestError(null) },
  };
}
