import { getReportFileName } from './report-file-name';

function getFileName(name) {
  return getReportFileName({ listing: { name }, localDate: '2025-03-04' });
}

it.each([
  ['Harbor Suite', 'Roomtrue-Harbor-Suite-2025-03-04.pdf'],
  ['../Apt #4/B: 100%', 'Roomtrue-Apt-4-B-100-2025-03-04.pdf'],
  ['Habitación 海', 'Roomtrue-Habitación-海-2025-03-04.pdf'],
  ['🏖', 'Roomtrue-2025-03-04.pdf'],
])('names the report of "%s" %s', (name, expected) => {
  expect(getFileName(name)).toBe(expected);
});

it('stays within 255 bytes for a name of 80 three-byte characters', () => {
  expect(Buffer.byteLength(getFileName('海'.repeat(80)))).toBe(204);
});
