import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import { createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { insertInspection } from '../../../../tests/support/insert-inspection.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createListingScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

/** Four inspections of three listings, newest first, that are older than 400 of "Harbor Suite" by Marta. */
async function createLongHistory() {
  const scenario = await createListingScenario(server);
  const { orgId, manager } = scenario;
  const rosa = await createUser(server, { orgId, role: 'reporter', displayName: 'Rosa Vidal' });
  const villa = await createListing(server, { manager, name: 'Villa Rosa' });
  const loft = await createListing(server, { manager, name: 'Loft' });
  const recentId = await insertInspection(server, scenario);
  await server.database.query(
    `insert into inspections (id, org_id, listing_id, snapshot_id, reporter_id, local_date, started_at)
     select gen_random_uuid(), org_id, listing_id, snapshot_id, reporter_id, local_date, started_at
     from inspections, generate_series(2, 400) where id = $1`,
    [recentId],
  );

  const ids = [];
  for (const values of [
    { listing: villa },
    { listing: loft },
    { listing: villa, reporter: rosa },
    { reporter: rosa },
  ]) {
    const startedAt = subDays(server.clock.now(), ids.length + 1);
    ids.push(await insertInspection(server, { ...scenario, ...values, startedAt }));
  }
  return { ...scenario, ids, listingIds: [villa.id, loft.id] };
}

async function listAllPages(user, query = {}) {
  const client = await createApiClient(server, user);
  const ids = [];
  let cursor;
  do {
    const { body } = await client
      .get('/inspections')
      .query({ ...query, cursor, limit: 1 })
      .expect(200);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

it("merges old matches of a listing's and a Reporter's name, without repeating one that has both", async () => {
  const { manager, ids } = await createLongHistory();

  expect(await listAllPages(manager, { search: 'rosa' })).toEqual([ids[0], ids[2], ids[3]]);
});

it('fills a page for a name that most recent inspections match', async () => {
  const { managerClient } = await createLongHistory();

  const response = await managerClient.get('/inspections').query({ search: 'harbor', limit: 1 });

  expect(response.body).toMatchObject({
    items: [{ listing: { name: 'Harbor Suite' } }],
    nextCursor: expect.any(String),
  });
});

it("merges the histories of a scoped Manager's listings, newest first", async () => {
  const { orgId, listingIds, ids } = await createLongHistory();
  const manager = await createUser(server, { orgId, role: 'manager', listingIds });

  expect(await listAllPages(manager)).toEqual([ids[0], ids[1], ids[2]]);
});

it("searches within a scoped Manager's listings", async () => {
  const { orgId, listingIds, ids } = await createLongHistory();
  const manager = await createUser(server, { orgId, role: 'manager', listingIds });

  expect(await listAllPages(manager, { search: 'vidal' })).toEqual([ids[2]]);
});
