export * from './accounts.ts';
export * from './credentials.ts';
export * from './evidence.ts';
export * from './inspections.ts';
export * from './listings.ts';
export * from './media.ts';
export * from './references.ts';
export * from './reports.ts';
