export const breakdowns = {} as const;
