export const communityErrorStatuses = {} as const;
