import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import type { Session } from '@ironweek/core/sessions/schemas';
import type { Database } from '@ironweek/server/database/database';
import { saveEntities } from '@ironweek/server/modules/sync/service';
import { generateHistory } from '../fixtures/generated-history';

/** Stores a generated history of `sessionCount` sessions that ends two days ago, in one bulk write. */
export function seedHistory(database: Database, userId: string, sessionCount: number): Promise<Session[]> {
  const sessions = generateHistory(sessionCount, addDays(getDeviceDate(new Date()), -2));
  return database.transaction((transaction) => saveEntities(transaction, userId, 'session', sessions));
}
