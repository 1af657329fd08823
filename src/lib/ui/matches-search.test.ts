import { matchesSearch } from './matches-search';

it.each([
  ['Cabaña Azul', 'CABANA', true],
  ['Cabana Azul', ' cabaña ', true],
  ['Cabaña Azul', '', true],
  ['Cabaña Azul', 'verde', false],
])('matches text=%j with search=%j as %s', (text, search, expected) => {
  expect(matchesSearch(text, search)).toBe(expected);
});
