export const syncErrorStatuses = { entity_limit_reached: 409 } as const;
