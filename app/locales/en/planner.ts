export const planner = { list: '{{others}} and {{last}}' } as const;
