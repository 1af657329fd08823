import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { insertInspection } from '../../../tests/support/insert-inspection.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function getListingRow({ timezone = 'UTC', inspections }) {
  const { manager, reporter } = await createOrganization(server);
  const listing = await createListing(server, { manager, timezone, rooms: [] });
  for (const values of inspections) await insertInspection(server, { listing, reporter, ...values });
  const client = await createApiClient(server, manager);
  return (await client.get('/listings')).body.items[0];
}

async function createPortfolio(statusesByName) {
  const { orgId, manager, reporter } = await createOrganization(server);
  const listingIds = [];
  for (const [name, statuses] of Object.entries(statusesByName)) {
    const listing = await createListing(server, { manager, name, rooms: [] });
    for (const status of statuses) await insertInspection(server, { listing, reporter, status });
    listingIds.push(listing.id);
  }
  return { orgId, listingIds, client: await createApiClient(server, manager) };
}

describe('turnoverStatus', () => {
  it.each([
    { statuses: ['approved'], expected: 'ready' },
    { statuses: ['in_progress', 'approved'], expected: 'in_progress' },
    { statuses: ['submitted', 'in_progress'], expected: 'needs_review' },
    { statuses: ['needs_retake', 'submitted'], expected: 'retake' },
  ])('is $expected for inspections with statuses $statuses', async ({ statuses, expected }) => {
    const row = await getListingRow({ inspections: statuses.map((status) => ({ status })) });

    expect(row.turnoverStatus).toBe(expected);
  });

  it('keeps unfinished work of an earlier date visible', async () => {
    const row = await getListingRow({
      inspections: [{ status: 'submitted', localDate: '2020-01-01' }, { status: 'approved' }],
    });

    expect(row.turnoverStatus).toBe('needs_review');
  });

  it('ignores a discarded inspection', async () => {
    const row = await getListingRow({ inspections: [{ status: 'in_progress', discardedAt: new Date() }] });

    expect(row.turnoverStatus).toBeNull();
  });

  it.each([
    { timezone: 'America/Los_Angeles', expected: 'ready' },
    { timezone: 'Asia/Calcutta', expected: null },
  ])('is $expected in $timezone at 02:00 UTC on the day after an approval', async ({ timezone, expected }) => {
    server.clock.setTime(new Date('2026-03-02T02:00Z'));

    const row = await getListingRow({ timezone, inspections: [{ status: 'approved', localDate: '2026-03-01' }] });

    expect(row.turnoverStatus).toBe(expected);
  });

  it("uses each listing's own date in a portfolio of several timezones", async () => {
    server.clock.setTime(new Date('2026-03-02T02:00Z'));
    const { manager, reporter } = await createOrganization(server);
    const localDates = { 'America/Los_Angeles': '2026-03-01', 'Asia/Tokyo': '2026-03-02', UTC: '2026-03-02' };
    for (const [timezone, localDate] of Object.entries(localDates)) {
      const listing = await createListing(server, { manager, name: timezone, timezone, rooms: [] });
      await insertInspection(server, { listing, reporter, status: 'approved', localDate });
    }
    const client = await createApiClient(server, manager);

    const response = await client.get('/listing-counts');

    expect(response.body).toMatchObject({ all: 3, ready: 3 });
  });

  it('counts the flagged rooms of submitted inspections only', async () => {
    const row = await getListingRow({
      inspections: [
        { status: 'submitted', flaggedRoomCount: 2 },
        { status: 'in_progress', flaggedRoomCount: 5 },
      ],
    });

    expect(row.flaggedRoomCount).toBe(2);
  });

  it("omits the flagged rooms of a colleague's inspection for a Reporter", async () => {
    const { manager, reporter } = await createOrganization(server);
    const listing = await createListing(server, { manager, rooms: [] });
    await insertInspection(server, { listing, reporter, status: 'submitted', flaggedRoomCount: 1 });
    await insertInspection(server, { listing, reporter: manager, status: 'submitted', flaggedRoomCount: 2 });

    const response = await (await createApiClient(server, reporter)).get('/listings');

    expect(response.body.items).toMatchObject([{ flaggedRoomCount: 1 }]);
  });

  it('filters the list by the most urgent status alone', async () => {
    const { client } = await createPortfolio({ A: ['submitted'], B: ['submitted', 'needs_retake'], C: [] });

    const response = await client.get('/listings').query({ turnoverStatus: 'needs_review' });

    expect(response.body.items).toMatchObject([{ name: 'A' }]);
  });
});

describe('countListings', () => {
  it('counts each listing once, under its turnover status', async () => {
    const { client } = await createPortfolio({
      A: ['submitted', 'submitted'],
      B: ['submitted', 'approved'],
      C: ['needs_retake'],
      D: ['approved'],
      E: [],
    });

    const response = await client.get('/listing-counts');

    expect(response.body).toEqual({ all: 5, retake: 1, needs_review: 2, in_progress: 0, ready: 1 });
  });

  it('counts only the listings that match the search', async () => {
    const { client } = await createPortfolio({ Loft: ['submitted'], Suite: ['submitted'] });

    const response = await client.get('/listing-counts').query({ search: 'loft' });

    expect(response.body).toMatchObject({ all: 1, needs_review: 1 });
  });

  it('does not count a deleted listing', async () => {
    const { client, listingIds } = await createPortfolio({ Loft: ['in_progress'] });
    await client.delete(`/listings/${listingIds[0]}`);

    const response = await client.get('/listing-counts');

    expect(response.body).toMatchObject({ all: 0, in_progress: 0 });
  });

  it("counts only the listings in the user's scope", async () => {
    const { orgId, listingIds } = await createPortfolio({ Loft: ['submitted'], Suite: ['submitted'] });
    const reporter = await createUser(server, { orgId, role: 'reporter', listingIds: [listingIds[0]] });
    const client = await createApiClient(server, reporter);

    const response = await client.get('/listing-counts');

    expect(response.body).toMatchObject({ all: 1, needs_review: 1 });
  });
});
