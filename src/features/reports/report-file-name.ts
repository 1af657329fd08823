import type { Schemas } from '@/lib/api';

/** Keeps the whole name below the 255-byte limit of file systems, at 3 bytes per character. */
const MAX_LISTING_NAME_LENGTH = 60;

export function getReportFileName({ listing, localDate }: Schemas['Inspection']): string {
  const words = listing.name.slice(0, MAX_LISTING_NAME_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Roomtrue', ...words, localDate].join('-')}.pdf`;
}
