import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../common/field-schemas';
import { personSchema } from '../community/people';
import { sharedWorkoutSchema } from '../community/shared-training';

export const AUTO_HIDE_REPORTER_COUNT = 3;
const MAX_MODERATION_NOTE_LENGTH = 500;

export const reportReasonSchema = z.enum(['spam', 'abuse', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const noteSchema = createTextSchema(0, MAX_MODERATION_NOTE_LENGTH).nullish();

const reportTargetSchema = z.object({ targetType: z.enum(['post', 'comment', 'user']), targetId: uuidSchema });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const justificationSchema = z.object({ reason: reportReasonSchema, note: noteSchema });
export type Justification = z.infer<typeof justificationSchema>;

export const reportRequestSchema = reportTargetSchema.extend(justificationSchema.shape);
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportSchema = reportRequestSchema.extend({
  id: z.string(),
  reporterId: z.string().nullable(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

/** The open reports of one target. */
export const moderationCaseSchema = reportTargetSchema.extend({
  targetUser: personSchema,
  isSuspended: z.boolean(),
  /** Null for a user, and for a post or comment that has been deleted. */
  content: z
    .object({
      text: z.string(),
      hidden: z.boolean(),
      photoUrl: z.string().nullish(),
      workout: sharedWorkoutSchema.nullish(),
    })
    .nullable(),
  firstReportedAt: z.string(),
  reportCount: z.number(),
  /** The newest of the `reportCount` reports. */
  reports: z.array(justificationSchema.extend({ id: z.string(), reporter: personSchema.nullable() })),
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

/** `reason` and `note` of a suspension are shown to the suspended user. */
export const moderationRequestSchema = reportTargetSchema
  .extend({
    action: z.enum(['dismiss', 'hide', 'restore', 'suspend', 'reinstate']),
    reason: reportReasonSchema.nullish(),
    note: noteSchema,
  })
  .refine(({ action, reason }) => action !== 'suspend' || reason, 'action suspend requires a reason')
  .refine(
    ({ action, targetType }) => (action !== 'hide' && action !== 'restore') || targetType !== 'user',
    'a user cannot be hidden or restored',
  )
  .refine(({ action, targetType }) => action !== 'reinstate' || targetType === 'user', 'only a user can be reinstated');
export type ModerationRequest = z.infer<typeof moderationRequestSchema>;

export const moderationActionSchema = z.object({
  ...moderationRequestSchema.shape,
  id: z.string(),
  /** Null once the moderator's account is deleted. */
  moderator: personSchema.nullable(),
  targetUser: personSchema,
  /** The text of the content that this action hid, while `restore` applies to it. */
  hiddenText: z.string().nullable(),
  createdAt: z.string(),
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const accountStandingSchema = z.object({ suspension: justificationSchema.nullable() });
export type AccountStanding = z.infer<typeof accountStandingSchema>;
