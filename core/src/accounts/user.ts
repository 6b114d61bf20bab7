import { z } from 'zod';
import { createTextSchema, timestampSchema, uuidSchema } from '../common/field-schemas';
import { isValidTimeZone } from '../dates/time-zone';
import { equipmentSchema, levelSchema } from '../exercises/taxonomy';
import { weightUnitSchema } from '../units/weight';

export const goalSchema = z.enum(['strength', 'hypertrophy', 'fat_loss', 'general']);
export type Goal = z.infer<typeof goalSchema>;

export const displayNameSchema = createTextSchema(1, 50);
export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'timeZone must be an IANA time zone name');

export const userSchema = z.object({
  id: uuidSchema,
  /** The identifier with which the account signs in, which is its email. */
  authId: z.string(),
  email: z.string(),
  displayName: displayNameSchema,
  avatarUrl: z.string().nullable(),
  role: z.enum(['trainee', 'coach', 'staff']),
  units: weightUnitSchema,
  goal: goalSchema,
  level: levelSchema,
  equipment: z.array(equipmentSchema).max(equipmentSchema.options.length),
  trainingDaysPerWeek: z.int().min(1).max(7),
  timeZone: z.string(),
  disclaimerAcceptedAt: timestampSchema,
  onboardingCompleted: z.boolean(),
  premium: z.boolean(),
  createdAt: timestampSchema,
  status: z.enum(['active', 'suspended', 'deleting']),
});
export type User = z.infer<typeof userSchema>;

/** The body of `PATCH /me`. */
export const profileUpdateSchema = userSchema
  .pick({
    displayName: true,
    units: true,
    goal: true,
    level: true,
    equipment: true,
    trainingDaysPerWeek: true,
    onboardingCompleted: true,
  })
  .extend({ timeZone: timeZoneSchema, avatarUrl: createTextSchema(1, 300).nullable() })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
