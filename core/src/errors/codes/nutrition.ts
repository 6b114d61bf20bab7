export const nutritionErrorStatuses = {
  no_food_detected: 422,
  scan_limit_reached: 429,
  scan_unavailable: 503,
} as const;
