import { isPlausibleTime } from '@ironweek/core/dates/plausible-time';
import { ZodError } from 'zod';

import { errors } from '../../locales/en/errors';
import { i18n } from '../../locales/i18n';
import { StorageWriteError } from '../storage/storage-error';
import { ApiError, hasErrorCode } from './api-error';

type MessageCode = keyof typeof errors;

function isMessageCode(code: string): code is MessageCode {
  return code in errors;
}

function getMessageCode(error: unknown): MessageCode {
  if (error instanceof StorageWriteError) return 'storage_full';
  if (error instanceof ZodError || hasErrorCode(error, 'invalid_request')) {
    return isPlausibleTime(Date.now()) ? 'invalid_request' : 'wrong_clock';
  }
  if (!(error instanceof ApiError)) return 'unknown';
  if (isMessageCode(error.code)) return error.code;
  return (error.status ?? 0) >= 500 ? 'server_error' : 'unknown';
}

/** Returns the user's text for `error`. `messagesByCode` adds or overrides the text of API error codes. */
export function getErrorMessage(error: unknown, messagesByCode: Partial<Record<string, string>> = {}): string {
  const featureMessage = error instanceof ApiError ? messagesByCode[error.code] : undefined;
  return featureMessage ?? i18n.t(`errors.${getMessageCode(error)}`);
}
