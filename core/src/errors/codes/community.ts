export const communityErrorStatuses = {
  invalid_session_id: 400,
  account_suspended: 403,
  already_resolved: 409,
} as const;
