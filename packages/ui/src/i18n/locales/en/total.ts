export const total = {} as const;
