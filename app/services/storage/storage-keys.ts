import type { EntityType } from '@ironweek/core/sync/registry';

/** Part of every key. A release that changes a stored format must migrate the keys of the earlier version. */
const STORAGE_FORMAT_VERSION = 1;

export const DEVICE_KEY_PREFIX = `ironweek/v${STORAGE_FORMAT_VERSION}/device/`;
export const SECURE_TOKENS_KEY = `ironweek.v${STORAGE_FORMAT_VERSION}.tokens`;

export function getAccountKeyPrefix(userId: string): string {
  return `ironweek/v${STORAGE_FORMAT_VERSION}/accounts/${userId}/`;
}

/** A key is `<scope prefix><namespace>/<name>`. docs/sync.md describes the values. */
export type StorageNamespace =
  | 'state'
  | 'stores'
  | 'queue'
  | 'quarantine'
  | 'quarantine-archive'
  | 'summaries'
  | `entities/${EntityType}`
  | `month-index/${EntityType}`;
