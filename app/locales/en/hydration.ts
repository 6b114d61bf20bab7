export const hydration = {} as const;
