import type { components, operations } from './schema.generated.ts';

export type Schemas = components['schemas'];

export type RequestQuery<Id extends keyof operations> = NonNullable<operations[Id]['parameters']['query']>;

export type RequestBody<Id extends keyof operations> =
  NonNullable<operations[Id]['requestBody']> extends { content: { 'application/json': infer Body } } ? Body : never;
