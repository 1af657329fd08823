import { expect, it } from 'vitest';
import { buildNewUser, buildUserUpdate, getDefaultValues, userFormSchema } from './user-form.ts';

const USER = { displayName: 'Joel Tan', email: 'joel@example.com', locale: 'en', role: 'reporter', scopeAll: false };
const LISTING_CHANGES = [{ id: '1', name: 'Room 1', isChosen: true }];

it('sends only the fields that changed', () => {
  const update = buildUserUpdate(USER, { ...getDefaultValues(USER), role: 'manager' });

  expect(update).toEqual({ role: 'manager', addListingIds: [], removeListingIds: [] });
});

it('ignores listing choices once the role is admin', () => {
  const update = buildUserUpdate(USER, { ...getDefaultValues(USER), role: 'admin', listingChanges: LISTING_CHANGES });

  expect(update).toEqual({ role: 'admin', scopeAll: true, addListingIds: [], removeListingIds: [] });
});

it('limits a new user to the chosen listings', () => {
  const newUser = buildNewUser({ ...getDefaultValues(), scope: 'chosen_listings', listingChanges: LISTING_CHANGES });

  expect(newUser).toMatchObject({ scopeAll: false, listingIds: ['1'] });
});

it.each([
  { scope: 'chosen_listings', isValid: false },
  { scope: 'all_listings', isValid: true },
])('validates 1,001 listing changes with scope=$scope as isValid=$isValid', ({ scope, isValid }) => {
  const listingChanges = Array(1001).fill(LISTING_CHANGES[0]);

  expect(userFormSchema.safeParse({ ...getDefaultValues(USER), scope, listingChanges }).success).toBe(isValid);
});
