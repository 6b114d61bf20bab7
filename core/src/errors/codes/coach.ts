export const coachErrorStatuses = {} as const;
