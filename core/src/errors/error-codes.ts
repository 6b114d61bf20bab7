import { z } from 'zod';
import { accountsErrorStatuses } from './codes/accounts';
import { coachErrorStatuses } from './codes/coach';
import { commonErrorStatuses } from './codes/common';
import { communityErrorStatuses } from './codes/community';
import { exercisesErrorStatuses } from './codes/exercises';
import { mediaErrorStatuses } from './codes/media';
import { nutritionErrorStatuses } from './codes/nutrition';
import { syncErrorStatuses } from './codes/sync';
import { transferErrorStatuses } from './codes/transfer';

/** Every error code of the API, with its HTTP status. */
export const errorStatuses = {
  ...accountsErrorStatuses,
  ...coachErrorStatuses,
  ...commonErrorStatuses,
  ...communityErrorStatuses,
  ...exercisesErrorStatuses,
  ...mediaErrorStatuses,
  ...nutritionErrorStatuses,
  ...syncErrorStatuses,
  ...transferErrorStatuses,
};
export type ErrorCode = keyof typeof errorStatuses;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(errorStatuses).includes(code);
}

/** `code` is any string, because a newer server can send codes that an installed app does not know. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
