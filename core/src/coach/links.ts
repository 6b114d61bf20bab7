import { z } from 'zod';
import type { User } from '../accounts/user';
import { uuidSchema } from '../common/field-schemas';
import { personSchema } from '../community/people';

export const VIEW_SCOPES = ['view_workouts', 'view_metrics', 'view_injuries', 'view_nutrition'] as const;
export type ViewScope = (typeof VIEW_SCOPES)[number];

export const coachScopeSchema = z.enum([...VIEW_SCOPES, 'assign_routines']);
export type CoachScope = z.infer<typeof coachScopeSchema>;
export const COACH_SCOPES = coachScopeSchema.options;

/** The switches that are on when the consent screen opens. */
export const PRESELECTED_SCOPES: CoachScope[] = COACH_SCOPES.filter((scope) => scope !== 'view_nutrition');

export const coachLinkSchema = z.object({
  coachId: z.string(),
  traineeId: z.string(),
  state: z.enum(['pending_consent', 'active', 'revoked']),
  scopes: z.array(coachScopeSchema),
  consentedAt: z.string().nullable(),
  /** The invitation code that the trainee entered. */
  code: z.string(),
  /** When the coach last read each scope's data. For `assign_routines`, when they last assigned a routine. */
  lastViewedAt: z.partialRecord(coachScopeSchema, z.string()),
  coach: personSchema,
});
export type CoachLink = z.infer<typeof coachLinkSchema>;

export const consentSchema = z.object({
  coachId: uuidSchema,
  scopes: z.array(coachScopeSchema).max(COACH_SCOPES.length),
});
export type Consent = z.infer<typeof consentSchema>;

/** A user has one role, and enrollment must not remove `staff`, so staff count as enrolled. */
export function isEnrolledCoach({ role }: Pick<User, 'role'>): boolean {
  return role !== 'trainee';
}
