export const injuries = {} as const;
