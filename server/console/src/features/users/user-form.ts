import { z } from 'zod';
import { LIMITS } from '../../api/limits.generated.ts';
import type { RequestBody, Schemas } from '../../api/types.ts';
import { emailSchema, nameSchema } from '../../lib/field-schemas.ts';
import { formatNumber } from '../../lib/format.ts';

const MAX_LISTING_CHANGE_COUNT = LIMITS.updateUser.addListingIds.maxItems;

const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  locale: z.enum(['en', 'es']),
  role: z.enum(['reporter', 'manager', 'admin']),
  scope: z.enum(['all_listings', 'chosen_listings']),
  listingChanges: z.array(z.object({ id: z.string(), name: z.string(), isChosen: z.boolean() })),
});

export type UserFormValues = z.infer<typeof userFieldsSchema>;

export const userFormSchema = userFieldsSchema.refine(
  (values) => hasAllListings(values) || values.listingChanges.length <= MAX_LISTING_CHANGE_COUNT,
  { path: ['listingChanges'], error: `Change at most ${formatNumber(MAX_LISTING_CHANGE_COUNT)} listings at a time.` },
);

export function getDefaultValues(user?: Schemas['User']): UserFormValues {
  return {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    locale: user?.locale ?? 'en',
    role: user?.role ?? 'reporter',
    scope: user?.scopeAll === false ? 'chosen_listings' : 'all_listings',
    listingChanges: [],
  };
}

function hasAllListings({ role, scope }: UserFormValues): boolean {
  return role === 'admin' || scope === 'all_listings';
}

/** Changes made in the picker do not apply once the picker is hidden. */
function getChangedListingIds(values: UserFormValues, { isChosen }: { isChosen: boolean }): string[] {
  if (hasAllListings(values)) return [];
  return values.listingChanges.filter((change) => change.isChosen === isChosen).map(({ id }) => id);
}

export function buildNewUser(values: UserFormValues): RequestBody<'createUser'> {
  const { displayName, email, locale, role } = values;
  const listingIds = getChangedListingIds(values, { isChosen: true });
  return { displayName, email, locale, role, scopeAll: hasAllListings(values), listingIds };
}

function omitUnchanged<Value>(value: Value, savedValue: Value): Value | undefined {
  return value === savedValue ? undefined : value;
}

/** Holds only what differs from `user`, so that it does not undo a change that someone else saved meanwhile. */
export function buildUserUpdate(user: Schemas['User'], values: UserFormValues): RequestBody<'updateUser'> {
  return {
    displayName: omitUnchanged(values.displayName, user.displayName),
    email: omitUnchanged(values.email, user.email),
    locale: omitUnchanged(values.locale, user.locale),
    role: omitUnchanged(values.role, user.role),
    scopeAll: omitUnchanged(hasAllListings(values), user.scopeAll),
    addListingIds: getChangedListingIds(values, { isChosen: true }),
    removeListingIds: getChangedListingIds(values, { isChosen: false }),
  };
}
