export type ReviewServices = object;
