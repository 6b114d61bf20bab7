export const syncErrorStatuses = {} as const;
