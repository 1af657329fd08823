import type { Locale, UserRole } from '../../../db/schema/index.ts';

export type ColumnName = 'name' | 'firstName' | 'lastName' | 'email' | 'role' | 'listings' | 'language';

/** Each value with its accepted spellings, in the form that `normalizeKeyword` returns. */
type Vocabulary<Value> = [value: Value, keywords: string[]][];

const COLUMNS: Vocabulary<ColumnName> = [
  ['name', ['name', 'fullname', 'displayname', 'employeename', 'nombre', 'nombrecompleto']],
  ['firstName', ['firstname', 'givenname']],
  ['lastName', ['lastname', 'surname', 'familyname', 'apellido', 'apellidos']],
  ['email', ['email', 'emailaddress', 'workemail', 'correo', 'correoelectronico']],
  ['role', ['role', 'rol']],
  ['listings', ['listings', 'listing', 'scope', 'unidades']],
  ['language', ['language', 'locale', 'idioma']],
];

const ROLES: Vocabulary<UserRole> = [
  ['admin', ['admin', 'administrator', 'administrador', 'administradora']],
  ['manager', ['manager', 'gerente']],
  ['reporter', ['reporter', 'inspector', 'inspectora']],
];

const LOCALES: Vocabulary<Locale> = [
  ['en', ['en', 'english', 'ingles']],
  ['es', ['es', 'spanish', 'espanol']],
];

const ALL_LISTINGS_KEYWORDS = ['all', 'alllistings', 'todas', 'todaslasunidades'];

/** Removes case, accents, spaces and punctuation: "E-mail Address" becomes "emailaddress". */
function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

function findValue<Value>(vocabulary: Vocabulary<Value>, text: string): Value | undefined {
  const keyword = normalizeKeyword(text);
  return vocabulary.find(([, keywords]) => keywords.includes(keyword))?.[0];
}

export function findColumnName(text: string): ColumnName | undefined {
  return findValue(COLUMNS, text);
}

export function findRole(text: string): UserRole | undefined {
  return findValue(ROLES, text);
}

export function findLocale(text: string): Locale | undefined {
  return findValue(LOCALES, text);
}

export function isAllListingsKeyword(text: string): boolean {
  return ALL_LISTINGS_KEYWORDS.includes(normalizeKeyword(text));
}
