import { nameSchema } from '../../../http/schemas.ts';
import { emailSchema } from '../fields.ts';
import { MAX_LISTING_COUNT_PER_CHANGE } from '../users/schemas.ts';
import type { CsvRecord } from './read-csv.ts';
import type { ImportError, ImportRow } from './schemas.ts';
import { findLocale, findRole, isAllListingsKeyword } from './vocabulary.ts';

type Listing = ImportRow['listings'][number];

/** Listings by the result of `getListingKey` for their name. */
export type ListingIndex = Map<string, Listing>;

function collapseSpaces(text: string): string {
  return text.trim().replaceAll(/\s+/g, ' ');
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
}

export function getListingKey(name: string): string {
  return collapseSpaces(name).toLowerCase();
}

/** A listing's name can contain a separator, so text that names a listing as a whole is not split. */
function splitListingNames(cell: string, listingIndex: ListingIndex): string[] {
  const splitText = (text: string, separator: RegExp): string[] =>
    listingIndex.has(getListingKey(text)) ? [text] : text.split(separator);

  return splitText(cell, /[;|\n]/)
    .flatMap((text) => splitText(text, /,/))
    .map(collapseSpaces)
    .filter(Boolean);
}

/** Beside a last name, a column called "Name" or "Nombre" holds either the first name or the full name. */
function buildDisplayName({ name = '', firstName = '', lastName = '' }: CsvRecord['cells']): string {
  const isFullName = name !== '' && splitWords(lastName).every((word) => splitWords(name).includes(word));
  return collapseSpaces(isFullName ? name : `${firstName || name} ${lastName}`);
}

function validateName(value: string): ImportError[] {
  if (value === '') return [{ code: 'name_missing', value }];
  return nameSchema.safeParse(value).success ? [] : [{ code: 'name_too_long', value }];
}

function validateEmail(value: string): ImportError[] {
  if (value === '') return [{ code: 'email_missing', value }];
  return emailSchema.safeParse(value).success ? [] : [{ code: 'email_invalid', value }];
}

function validateListingNames(names: string[], listingIndex: ListingIndex): ImportError[] {
  if (names.length > MAX_LISTING_COUNT_PER_CHANGE) return [{ code: 'too_many_listings', value: '' }];
  return names
    .filter((name) => !listingIndex.has(getListingKey(name)))
    .map((value) => ({ code: 'listing_not_found', value }));
}

export function parseRecord({ rowNumber, cells, syntaxError }: CsvRecord, listingIndex: ListingIndex): ImportRow {
  const displayName = buildDisplayName(cells);
  const email = cells.email?.toLowerCase() ?? '';
  const role = cells.role ? findRole(cells.role) : 'reporter';
  const locale = cells.language ? findLocale(cells.language) : 'en';
  const scopeAll = role === 'admin' || isAllListingsKeyword(cells.listings ?? '');
  const listingNames = scopeAll ? [] : splitListingNames(cells.listings ?? '', listingIndex);

  const errors = [...validateName(displayName), ...validateEmail(email)];
  if (!role) errors.push({ code: 'role_invalid', value: cells.role ?? '' });
  if (!locale) errors.push({ code: 'language_invalid', value: cells.language ?? '' });
  errors.push(...validateListingNames(listingNames, listingIndex));

  return {
    rowNumber,
    displayName,
    email,
    role: role ?? 'reporter',
    locale: locale ?? 'en',
    scopeAll,
    listings: [...new Set(listingNames.flatMap((listingName) => listingIndex.get(getListingKey(listingName)) ?? []))],
    errors: syntaxError ? [syntaxError] : errors,
  };
}
