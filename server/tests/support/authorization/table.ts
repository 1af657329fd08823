import type { ErrorCode } from '../../../src/http/error-codes.ts';
import type { TestUser } from '../account-factories.ts';
import type { TestServer } from '../start-test-server.ts';

/** `canceledAdmin` is last, because calling as them cancels the subscription. */
export const CALLER_KINDS = [
  'anonymous',
  'temporaryPasswordAdmin',
  'foreignAdmin',
  'managerOutOfScope',
  'reporter',
  'managerInScope',
  'manager',
  'admin',
  'canceledAdmin',
] as const;

export type CallerKind = (typeof CALLER_KINDS)[number];

/** `reporter` and `managerInScope` are scoped to the listings that a row creates. `manager` is portfolio-wide. */
export type Team = Record<Exclude<CallerKind, 'anonymous'>, TestUser> & { server: TestServer; orgId: string };

/** The problem code that each rejected kind of caller gets. */
type Requirement = Partial<Record<CallerKind, ErrorCode>>;

export interface RequestInput {
  /** Values for the path template. Responses to callers out of scope must not contain `listingId` or `inspectionId`. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  /** The text fields of a multipart body. A photo is attached to them. */
  fields?: Record<string, string>;
}

export interface AuthorizationRow {
  requires: Requirement[];
  /** Creates the records with which a permitted caller's request succeeds. */
  prepareInput?(team: Team): RequestInput | Promise<RequestInput>;
}

export type AuthorizationRows = Record<string, AuthorizationRow>;

export const ACCESS_TOKEN: Requirement = { anonymous: 'access_token_invalid' };
export const ANY_ROLE: Requirement = { ...ACCESS_TOKEN, temporaryPasswordAdmin: 'password_change_required' };
export const MANAGER_ROLE: Requirement = { ...ANY_ROLE, reporter: 'forbidden' };
export const ADMIN_ROLE: Requirement = {
  ...MANAGER_ROLE,
  managerOutOfScope: 'forbidden',
  managerInScope: 'forbidden',
  manager: 'forbidden',
};
export const SAME_ORGANIZATION: Requirement = { foreignAdmin: 'not_found' };
export const LISTING_IN_SCOPE: Requirement = { ...SAME_ORGANIZATION, managerOutOfScope: 'not_found' };
export const SUBSCRIPTION: Requirement = { canceledAdmin: 'subscription_canceled' };
