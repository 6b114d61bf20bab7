import { achievementSchema } from '@ironweek/core/achievements/schemas';
import { personalRecordSchema } from '@ironweek/core/records/schemas';
import { streakSchema } from '@ironweek/core/streak/schemas';
import { z } from 'zod';

export const recordResponseSchema = personalRecordSchema.extend({ userId: z.string() });
export const streakResponseSchema = streakSchema.extend({ userId: z.string() });
export const achievementResponseSchema = achievementSchema.extend({ userId: z.string() });
