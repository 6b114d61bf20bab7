export const accountsErrorStatuses = {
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
} as const;
