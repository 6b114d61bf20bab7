import { z } from 'zod';
import { achievementSchema } from '../achievements/schemas';
import { streakSchema } from '../streak/schemas';
import { listedPersonSchema } from './people';
import { sharedRecordSchema, sharedWorkoutSchema } from './shared-training';

export const privacySettingsSchema = z.object({
  showPRs: z.boolean(),
  showStreak: z.boolean(),
  showAchievements: z.boolean(),
  showWorkouts: z.boolean(),
});
export type PrivacySettings = z.infer<typeof privacySettingsSchema>;

export const DEFAULT_PRIVACY_SETTINGS: PrivacySettings = {
  showPRs: false,
  showStreak: false,
  showAchievements: false,
  showWorkouts: false,
};

/** An optional field is present only while its privacy setting is on, for the owner too. */
export const publicProfileSchema = listedPersonSchema.extend({
  followerCount: z.number(),
  followingCount: z.number(),
  postCount: z.number(),
  personalRecords: z.array(sharedRecordSchema).optional(),
  streak: streakSchema.pick({ current: true, longest: true }).optional(),
  achievements: z.array(achievementSchema.pick({ code: true, unlockedAt: true })).optional(),
  workouts: z.array(sharedWorkoutSchema).optional(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;
