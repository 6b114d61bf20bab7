import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const errorStatuses = {
  invalid_request: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  password_too_common: 400,
  invalid_reset_code: 400,
  invalid_receipt: 400,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  account_deleted: 401,
  incorrect_password: 403,
  email_taken: 409,
  receipt_already_used: 409,
  password_reset_unavailable: 409,
  purchases_unavailable: 409,

  // Coaching
  invalid_invite_code: 400,
  own_invite_code: 400,
  unknown_routine_exercise: 400,
  coach_already_connected: 409,
  too_many_invite_codes: 409,

  // Community
  invalid_session_id: 400,
  account_suspended: 403,
  already_resolved: 409,

  // Media
  invalid_image: 400,
  invalid_media_url: 400,
  image_too_large: 413,

  // Nutrition
  no_food_detected: 422,
  scan_limit_reached: 429,
  scan_unavailable: 503,

  // Sync
  entity_limit_reached: 409,
  storage_limit_reached: 409,

  // Import
  import_not_utf8: 422,
  import_unknown_format: 422,
  import_malformed: 422,
  import_empty: 422,
  import_limit_exceeded: 422,
  weight_unit_required: 422,
  date_order_required: 422,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

/** `code` is any string, because a newer server can send codes that an installed app does not know. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
