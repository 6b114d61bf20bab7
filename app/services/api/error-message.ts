import { ZodError } from 'zod';

import { sync } from '../../locales/en/sync';
import { i18n } from '../../locales/i18n';
import { StorageWriteError } from '../storage/storage-error';
import { ApiError } from './api-error';

type MessageCode = keyof typeof sync.errors;

function isMessageCode(code: string): code is MessageCode {
  return code in sync.errors;
}

function getMessageCode(error: unknown): MessageCode {
  if (error instanceof StorageWriteError) return 'storage_full';
  if (error instanceof ZodError) return 'invalid_request';
  if (!(error instanceof ApiError)) return 'unknown';
  if (isMessageCode(error.code)) return error.code;
  return (error.status ?? 0) >= 500 ? 'server_error' : 'unknown';
}

/** Words any error for the user. `messagesByCode` adds translated messages for a feature's own API error codes. */
export function getErrorMessage(error: unknown, messagesByCode: Partial<Record<string, string>> = {}): string {
  const featureMessage = error instanceof ApiError ? messagesByCode[error.code] : undefined;
  return featureMessage ?? i18n.t(`sync.errors.${getMessageCode(error)}`);
}
