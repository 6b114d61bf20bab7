export const nutritionErrorStatuses = {} as const;
