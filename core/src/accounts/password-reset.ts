import { z } from 'zod';
import { emailSchema, passwordSchema } from './credentials';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MIN = 30;

/** `available` is false on a server that cannot send mail. A code from its operator still works. */
export const passwordResetAvailabilitySchema = z.object({ available: z.boolean() });
export type PasswordResetAvailability = z.infer<typeof passwordResetAvailabilitySchema>;

export const resetCodeRequestSchema = z.object({ email: emailSchema });

/** Spaces and hyphens are ignored. */
const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(RESET_CODE_LENGTH)
  .regex(/^\d+$/);

export const passwordResetSchema = z.object({ email: emailSchema, code: resetCodeSchema, newPassword: passwordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;
