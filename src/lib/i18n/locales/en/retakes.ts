export const retakes = {} as const;
