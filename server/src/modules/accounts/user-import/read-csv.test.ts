import { expect, it } from 'vitest';
import { readCsv } from './read-csv.ts';

const CSV = 'Name,Email,Role\nJosé Núñez,jose@example.com,Reporter\n"Tan, Joel",joel@example.com,Manager\n';
const SEMICOLON_CSV = 'Name;Email;Role\nJosé Núñez;jose@example.com;Reporter\nTan, Joel;joel@example.com;Manager\n';

it.each([
  ['commas', CSV],
  ['a byte-order mark', `\uFEFF${CSV}`],
  ['semicolons', SEMICOLON_CSV],
  ['tabs', SEMICOLON_CSV.replaceAll(';', '\t')],
  ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
  ['mixed line endings', CSV.replace('\n', '\r\n')],
  ['upper-case headers', CSV.replace('Name,Email,Role', 'NAME,EMAIL,ROLE')],
  ['other header spellings', CSV.replace('Name,Email', ' Full name ,E-mail Address')],
  ['Spanish headers', CSV.replace('Name,Email,Role', 'Nombre,Correo electrónico,Rol')],
  ['blank rows', `\n${CSV.replaceAll('\n', '\n,,\n\n')}`],
  ['a title row', `Staff, summer season\n\n${SEMICOLON_CSV}`],
  ['a separator declaration', `sep=;\n${SEMICOLON_CSV}`],
  ['empty trailing columns', CSV.replaceAll('\n', ',,\n')],
  ['decomposed accents', CSV.normalize('NFD')],
])('reads the same cells from a file with %s', (_description, csv) => {
  expect(readCsv(csv).records).toMatchObject([
    { cells: { name: 'José Núñez', email: 'jose@example.com', role: 'Reporter' }, syntaxError: undefined },
    { cells: { name: 'Tan, Joel', email: 'joel@example.com', role: 'Manager' }, syntaxError: undefined },
  ]);
});

it('numbers rows as a spreadsheet does', () => {
  const { records } = readCsv('Staff\n\nName,Email\n"Joel\nTan",joel@example.com\n\nAna,ana@example.com');

  expect(records.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

it('reports the columns that it ignores', () => {
  expect(readCsv('Name,Position,Email\nAna,Manager,ana@example.com').ignoredColumns).toEqual(['Position']);
});

it('marks the row of an unclosed quote', () => {
  const { records } = readCsv('Name,Email\nAna,ana@example.com\n"Joel,joel@example.com\nSam,sam@example.com');

  expect(records.at(-1)).toMatchObject({ rowNumber: 3, syntaxError: { code: 'quote_invalid' } });
});

it.each(['Name,Email,Listings', 'Name,Email,Listings,,'])('marks a cell without a header under %s', (header) => {
  const { records } = readCsv(`${header}\nAna,ana@example.com,Cabin,Loft`);

  expect(records[0].syntaxError).toEqual({ code: 'cell_without_header', value: 'Loft' });
});

it.each([
  ['csv_header_missing', 'an empty file', ''],
  ['csv_header_missing', 'a file without an email column', 'Name,Role\nAna,Reporter'],
  ['csv_empty', 'a header alone', 'Name,Email\n,\n'],
  ['csv_column_duplicate', 'two email columns', 'Name,Email,E-mail\nAna,ana@example.com,other@example.com'],
  ['csv_too_many_rows', '501 rows', `Name,Email\n${'Ana,ana@example.com\n'.repeat(501)}`],
  ['csv_encoding_invalid', 'Latin-1 text', Buffer.from(CSV, 'latin1').toString()],
  ['csv_encoding_invalid', 'UTF-16 text', Buffer.from('Name,Email', 'utf16le').toString()],
])('throws %s for %s', (code, _description, csv) => {
  expect(() => readCsv(csv)).toThrow(expect.objectContaining({ code }));
});
