import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { insertInspection } from '../../../tests/support/insert-inspection.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { setSubscription } from '../accounts/organizations/set-subscription.ts';

async function getListing(user, listing) {
  const client = await createApiClient(server, user);
  return (await client.get(`/listings/${listing.id}`)).body;
}

describe('getListing', () => {
  it.each([
    { role: 'manager', expected: { canStartInspection: true, canEdit: true, canCopy: true } },
    { role: 'reporter', expected: { canStartInspection: true, canEdit: false, canCopy: false } },
  ])('returns the actions of a $role', async ({ role, expected }) => {
    const organization = await createOrganization(server);
    const listing = await createListing(server, { manager: organization.manager });

    expect((await getListing(organization[role], listing)).actions).toEqual(expected);
  });

  it.each([
    { condition: 'no rooms', rooms: [] },
    {
      condition: 'a room without shots',
      rooms: [
        { name: 'Bathroom', views: ['basin'] },
        { name: 'Hall', views: [] },
      ],
    },
  ])('does not offer an inspection of a listing with $condition', async ({ rooms }) => {
    const { manager } = await createOrganization(server);
    const listing = await createListing(server, { manager, rooms });

    expect((await getListing(manager, listing)).actions.canStartInspection).toBe(false);
  });

  it('offers no action while the subscription is canceled', async () => {
    const { orgId, manager } = await createOrganization(server);
    const listing = await createListing(server, { manager });
    await setSubscription(server, orgId, 'canceled');

    expect((await getListing(manager, listing)).actions).toEqual({
      canStartInspection: false,
      canEdit: false,
      canCopy: false,
    });
  });

  it('separates running inspections from submitted ones, and omits discarded ones', async () => {
    const { manager, reporter } = await createOrganization(server);
    const listing = await createListing(server, { manager });
    await insertInspection(server, { listing, reporter, status: 'submitted' });
    await insertInspection(server, { listing, reporter, status: 'in_progress' });
    await insertInspection(server, { listing, reporter, status: 'in_progress', discardedAt: new Date() });

    expect(await getListing(manager, listing)).toMatchObject({
      recentInspections: [{ status: 'submitted' }],
      runningInspections: [{ status: 'in_progress' }],
    });
  });

  it("lets a Reporter open their own inspection but not a colleague's", async () => {
    const { manager, reporter } = await createOrganization(server);
    const listing = await createListing(server, { manager });
    await insertInspection(server, { listing, reporter, startedAt: new Date('2026-03-02') });
    await insertInspection(server, { listing, reporter: manager, startedAt: new Date('2026-03-01') });

    expect((await getListing(reporter, listing)).runningInspections).toMatchObject([
      { reporter: { displayName: 'Marta Ruiz' }, canOpen: true },
      { reporter: { displayName: 'Dana Okafor' }, canOpen: false },
    ]);
  });

  it("returns 404 for a listing outside the user's scope", async () => {
    const { orgId, manager } = await createOrganization(server);
    const listing = await createListing(server, { manager });
    const reporter = await createUser(server, { orgId, role: 'reporter', listingIds: [] });

    expect((await getListing(reporter, listing)).status).toBe(404);
  });
});
