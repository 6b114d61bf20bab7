export const transferErrorStatuses = {} as const;
