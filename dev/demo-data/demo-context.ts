import type { User } from '@ironweek/core/accounts/user';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { Database } from '@ironweek/server/database/database';
import type { ApiClient } from '../server/api-client';
import type { RandomSource } from './random-source';

/** A signed-in demo account. Its requests reject on an error status. */
export type DemoUser = User & ApiClient;

export interface DemoContext {
  trainee: DemoUser;
  coach: DemoUser;
  moderator: DemoUser;
  lifters: DemoUser[];
  /** The date on which every demo account signed up, 26 weeks before `today`. */
  signUpDate: LocalDate;
  /** In the host's time zone, which is also that of the accounts. */
  today: LocalDate;
  /** Seeded per feature, so that a change to one feature's data leaves the others' unchanged. */
  random: RandomSource;
  /** For what no route can do, such as backdating a row. */
  database: Database;
}

export type DemoDataLoader = (context: DemoContext) => Promise<void>;
