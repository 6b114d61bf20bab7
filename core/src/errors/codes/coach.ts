export const coachErrorStatuses = {
  invalid_invite_code: 400,
  own_invite_code: 400,
  unknown_routine_exercise: 400,
  coach_already_connected: 409,
  too_many_invite_codes: 409,
} as const;
