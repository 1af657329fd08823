/** Returns the non-empty lines of `text`, without those that repeat an earlier one in any letter case. */
export function parseNameList(text: string): string[] {
  const namesByKey = new Map<string, string>();
  for (const line of text.split('\n')) {
    const name = line.trim();
    if (name !== '' && !namesByKey.has(name.toLowerCase())) namesByKey.set(name.toLowerCase(), name);
  }
  return [...namesByKey.values()];
}

/**
 * Returns `prefix` followed by each number from `first` to `last`, zero-padded to the length of `first`.
 * A space is inserted after a word ("Room 101"), but not after a letter, digit or separator ("B101", "2-101").
 */
export function expandNameRange(prefix: string, first: string, last: string): string[] {
  const separator = /\p{L}{2}\.?$/u.test(prefix) ? ' ' : '';
  return Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => {
    const number = String(Number(first) + index).padStart(first.length, '0');
    return `${prefix}${separator}${number}`.trim();
  });
}
