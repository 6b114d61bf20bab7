export const exercisesErrorStatuses = {} as const;
