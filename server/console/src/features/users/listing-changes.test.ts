import { expect, it } from 'vitest';
import { countChosenListings, listUnsavedAdditions, setListingsChosen } from './listing-changes.ts';

const CHOSEN = { id: '1', name: 'Room 1', isChosen: true };
const UNCHOSEN = { id: '2', name: 'Room 2', isChosen: false };

it('records only the listings whose saved value differs', () => {
  expect(setListingsChosen([], [CHOSEN, UNCHOSEN], true)).toEqual([{ id: '2', name: 'Room 2', isChosen: true }]);
});

it('drops a change that is reverted', () => {
  const changes = setListingsChosen([], [CHOSEN], false);

  expect(setListingsChosen(changes, [CHOSEN], true)).toEqual([]);
});

it('counts listings that were never loaded', () => {
  const changes = setListingsChosen([], [CHOSEN], false);

  expect(countChosenListings(changes, 10_000)).toBe(9999);
});

it('drops an unsaved addition that is cleared in the chosen view', () => {
  const changes = setListingsChosen([], [UNCHOSEN], true);

  expect(setListingsChosen(changes, listUnsavedAdditions(changes, [CHOSEN]), false)).toEqual([]);
});
