import { z } from 'zod';
import { timestampSchema } from '../common/field-schemas';
import { macrosSchema, mealEntrySchema } from './schemas';

export const FREE_SCANS_PER_DAY = 3;
export const MAX_SCAN_EDGE_PX = 1280;
export const SCAN_TIMEOUT_MS = 20_000;

/** `foodId` names the catalog food that supplied the macros. It is null when the model supplied them. */
export const scanItemSchema = mealEntrySchema
  .pick({ label: true, grams: true, foodId: true })
  .extend(macrosSchema.shape);
export type ScanItem = z.infer<typeof scanItemSchema>;

export const scanResultSchema = z.object({
  items: z.array(scanItemSchema),
  /** The photo is deleted after 24 hours unless a meal entry uses it. */
  photoUrl: z.string(),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const scanAllowanceSchema = z.object({
  /** Null with Premium, which has no daily limit. */
  remainingCount: z.int().nullable(),
  resetsAt: timestampSchema,
});
export type ScanAllowance = z.infer<typeof scanAllowanceSchema>;
