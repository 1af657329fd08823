import { z } from 'zod';

/** Lower-cased, so that an id from a request equals the same id read from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

/** A timestamp in a response. The handler returns a Date, which is serialized as ISO 8601. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('2200-01-01')));

/** Trimmed user text. PostgreSQL cannot store NUL characters or unpaired surrogates. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !/[\0\p{Surrogate}]/u.test(text),
      'Invalid text: contains a NUL character or an unpaired surrogate',
    );
}

/** The name of a person, organization, listing or room. */
export const nameSchema = createTextSchema(1, 80);

export const personSchema = z.object({ id: idSchema, displayName: z.string() }).meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;
