import { readFileSync } from 'node:fs';

/** Reads a rendered room photo from tests/fixtures/comparison. */
export function readComparisonFixture(name: string): Buffer {
  return readFileSync(new URL(`../fixtures/comparison/${name}.jpg`, import.meta.url));
}
