import { expect, it } from 'vitest';
import { withUserTransaction } from '../src/db/database.ts';
import { createUser } from './support/account-factories.ts';
import { createSubmittedInspection, requestRetake } from './support/inspection-factories.ts';
import { createListing } from './support/listing-factories.ts';
import { createReviewScenario } from './support/scenario-factories.ts';
import { server } from './support/test-server.ts';

const LISTING_TABLES = [
  'rooms',
  'reference_shots',
  'reference_snapshots',
  'media_objects',
  'inspections',
  'room_checks',
  'check_photos',
  'findings',
  'retake_requests',
];

// Three listings have rows in every table: the one in scope, another of its organization, and a foreign one.
const scenario = await createReviewScenario(server, 'flagged');
const { orgId, manager, listing, inspection } = scenario;
await requestRetake(server, scenario);

const otherListing = await createListing(server, { manager });
const otherInspection = await createSubmittedInspection(server, {
  ...scenario,
  listing: otherListing,
  defectViews: ['bed-doorway'],
});
await requestRetake(server, { manager, inspection: otherInspection });

const foreignScenario = await createReviewScenario(server, 'flagged');
await requestRetake(server, foreignScenario);

const scopedReporter = await createUser(server, { orgId, role: 'reporter', listingIds: [listing.id] });

function queryAsUser(user, statement, values = []) {
  return withUserTransaction(server.database, user, (tx) => tx.$client.query(statement, values));
}

it('enables row-level security on every table', async () => {
  const { rows } = await server.database.query(
    `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
  );

  expect(rows).toEqual([]);
});

it('shows a scoped Reporter only the listing in their scope', async () => {
  const { rows } = await queryAsUser(scopedReporter, 'select id from listings');

  expect(rows).toEqual([{ id: listing.id }]);
});

it.each(LISTING_TABLES)('shows a scoped Reporter only the %s in their scope', async (table) => {
  const { rows } = await queryAsUser(scopedReporter, `select distinct listing_id from ${table}`);

  expect(rows).toEqual([{ listing_id: listing.id }]);
});

it.each(['users', 'listings', ...LISTING_TABLES])(
  'shows a portfolio-wide Reporter only the %s of their organization',
  async (table) => {
    const { rows } = await queryAsUser(scenario.reporter, `select distinct org_id from ${table}`);

    expect(rows).toEqual([{ org_id: orgId }]);
  },
);

it('shows an administrator only the daily counts of their organization', async () => {
  const { rows } = await queryAsUser(scenario.admin, 'select distinct org_id from daily_inspection_counts');

  expect(rows).toEqual([{ org_id: orgId }]);
});

it("hides the organization's daily counts from a Manager", async () => {
  expect((await queryAsUser(manager, 'select from daily_inspection_counts')).rows).toEqual([]);
});

it("hides colleagues' password hashes from a Reporter", async () => {
  const { rows } = await queryAsUser(scopedReporter, 'select from user_credentials where user_id <> $1', [
    scopedReporter.id,
  ]);

  expect(rows).toEqual([]);
});

it.each([
  ['listings', 'org_id, name, timezone, current_snapshot_id, created_by'],
  ['rooms', 'org_id, listing_id, name, type, sort_order'],
  [
    'reference_shots',
    'org_id, listing_id, room_id, caption, media_key, width, height, sort_order, captured_by, captured_at, uploaded_at',
  ],
])("rejects a Reporter's insert into %s", async (table, columns) => {
  const insertion = queryAsUser(scopedReporter, `insert into ${table} (${columns}) select ${columns} from ${table}`);

  await expect(insertion).rejects.toThrow('violates row-level security policy');
});

it.each(['listings', 'rooms', 'reference_shots'])("matches no row for a Reporter's update of %s", async (table) => {
  const { rowCount } = await queryAsUser(scopedReporter, `update ${table} set deleted_at = now()`);

  expect(rowCount).toBe(0);
});

it.each(['listings', 'rooms', 'reference_shots'])("matches no row for a Reporter's delete from %s", async (table) => {
  const { rowCount } = await queryAsUser(scopedReporter, `delete from ${table}`);

  expect(rowCount).toBe(0);
});

it('rejects an access grant that a Reporter writes for themselves', async () => {
  const insertion = queryAsUser(
    scopedReporter,
    'insert into listing_access (org_id, user_id, listing_id) values ($1, $2, $3)',
    [orgId, scopedReporter.id, otherListing.id],
  );

  await expect(insertion).rejects.toThrow('violates row-level security policy');
});

it.each(["role = 'manager'", 'scope_all = true'])('rejects a Reporter setting their own %s', async (assignment) => {
  const update = queryAsUser(scopedReporter, `update users set ${assignment}`);

  await expect(update).rejects.toThrow('violates row-level security policy');
});

it("rejects a Reporter's approval", async () => {
  const update = queryAsUser(scopedReporter, `update inspections set status = 'approved'`);

  await expect(update).rejects.toThrow('violates row-level security policy');
});

it("rejects a room that names another organization's listing", async () => {
  const insertion = queryAsUser(
    manager,
    `insert into rooms (org_id, listing_id, name, type, sort_order) values ($1, $2, 'Attic', 'other', 1)`,
    [orgId, foreignScenario.listing.id],
  );

  await expect(insertion).rejects.toThrow('violates foreign key constraint');
});

it.each([
  'delete from check_photos',
  'update check_photos set captured_at = now()',
  'update check_photos set uploaded_at = now()',
  'update check_photos set media_key = (select min(key) from media_objects)',
])('rejects "%s" after submission, even for the table owner', async (statement) => {
  const change = server.database.query(`${statement} where inspection_id = $1`, [inspection.id]);

  await expect(change).rejects.toThrow('is immutable');
});

it('rejects a change to a reference snapshot, even for the table owner', async () => {
  await expect(server.database.query(`update reference_snapshots set rooms = '[]'`)).rejects.toThrow('is immutable');
});
