import { i18n } from '@/lib/i18n';

import { createCopySchema } from './copy-schema';

function parseFields(fields: Record<string, string>) {
  return createCopySchema(i18n.t).safeParse({
    mode: 'range',
    name: '',
    prefix: '',
    first: '',
    last: '',
    list: '',
    ...fields,
  });
}

it.each([
  ['Room', '101', '103', ['Room 101', 'Room 102', 'Room 103']],
  ['Room ', '9', '10', ['Room 9', 'Room 10']],
  ['Habitación', '1', '1', ['Habitación 1']],
  ['B', '09', '10', ['B09', 'B10']],
  ['East-', '1', '2', ['East-1', 'East-2']],
  ['', '7', '8', ['7', '8']],
])('expands prefix=%j from %s to %s', (prefix, first, last, expected) => {
  expect(parseFields({ prefix, first, last }).data).toEqual({ names: expected });
});

it('accepts a range of exactly 200 names', () => {
  expect(parseFields({ first: '1', last: '200' }).data?.names).toHaveLength(200);
});

it('parses a pasted list with CRLF line ends, blank lines and repeated names', () => {
  expect(parseFields({ mode: 'list', list: 'Loft, east\r\n\r\n Villa \r\nVILLA\r\n' }).data).toEqual({
    names: ['Loft, east', 'Villa'],
  });
});

it.each([
  ['a non-numeric bound', { first: '1a', last: '5' }, 'first', 'Enter a number.'],
  ['a reversed range', { first: '5', last: '4' }, 'last', 'Enter 5 or more.'],
  ['a range of 201 names', { first: '1', last: '201' }, 'last', 'Up to 200 copies at a time.'],
  [
    'a list of 201 names',
    { mode: 'list', list: [...Array(201).keys()].join('\n') },
    'list',
    'Up to 200 copies at a time.',
  ],
  [
    'a name of 81 characters',
    { prefix: 'a'.repeat(79), first: '1', last: '1' },
    'prefix',
    'A name can have up to 80 characters.',
  ],
  ['a blank name', { mode: 'single', name: ' ' }, 'name', 'Enter a name.'],
])('rejects %s', (_, fields, field, message) => {
  expect(parseFields(fields).error?.issues).toMatchObject([{ path: [field], message }]);
});
