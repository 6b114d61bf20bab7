import { z } from 'zod';
import { clockTimeSchema, localDateSchema, timestampSchema, uuidSchema, weekdaySchema } from '../common/field-schemas';

/** A day with neither `routineId` nor `isRest` has no plan. */
const dayAssignmentSchema = z.object({ routineId: uuidSchema.nullish(), isRest: z.boolean() });
export type DayAssignment = z.infer<typeof dayAssignmentSchema>;

export const planDaySchema = dayAssignmentSchema.extend({ weekday: weekdaySchema });
export type PlanDay = z.infer<typeof planDaySchema>;

/** The weekly plan in force from `effectiveDate` until the next version. */
export const planVersionSchema = z.object({
  effectiveDate: localDateSchema,
  days: z
    .array(planDaySchema)
    .max(7)
    .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, 'days must not repeat a weekday'),
  updatedAt: timestampSchema,
});
export type PlanVersion = z.infer<typeof planVersionSchema>;

/** Replaces the weekly plan on one date. */
export const planOverrideSchema = dayAssignmentSchema.extend({ date: localDateSchema, updatedAt: timestampSchema });
export type PlanOverride = z.infer<typeof planOverrideSchema>;

/** An inclusive date range that outranks the plan and pauses the streak. */
export const timeOffSchema = z.object({
  id: uuidSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  updatedAt: timestampSchema,
});
export type TimeOff = z.infer<typeof timeOffSchema>;

export const plannerPreferencesSchema = z.object({
  /** Null follows the phone's locale. */
  firstWeekday: weekdaySchema.nullable(),
  /** Time of the reminder on training days; null turns it off. */
  reminderTime: clockTimeSchema.nullable(),
  updatedAt: timestampSchema,
});
export type PlannerPreferences = z.infer<typeof plannerPreferencesSchema>;

export const DEFAULT_PLANNER_PREFERENCES: Omit<PlannerPreferences, 'updatedAt'> = {
  firstWeekday: null,
  reminderTime: null,
};
