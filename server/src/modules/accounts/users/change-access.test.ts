import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function sendAccessChange(caller: { id: string }, target: { id: string }, change: object) {
  return (await createApiClient(server, caller)).patch(`/users/${target.id}/access`).send(change);
}

async function listVisibleListingNames(user: { id: string }) {
  const response = await (await createApiClient(server, user)).get('/listings');
  return response.body.items.map(({ name }) => name);
}

/** The scoped Manager has the Cabin, and the scoped Reporter has the Loft. */
async function setUpTeam() {
  const { orgId, admin, manager, reporter } = await createOrganization(server);
  const cabin = await createListing(server, { manager, name: 'Cabin', rooms: [] });
  const loft = await createListing(server, { manager, name: 'Loft', rooms: [] });
  const scopedManager = await createUser(server, { orgId, role: 'manager', listingIds: [cabin.id] });
  const scopedReporter = await createUser(server, { orgId, role: 'reporter', listingIds: [loft.id] });
  return { admin, manager, reporter, scopedManager, scopedReporter, cabin, loft };
}

describe('a portfolio-wide Manager', () => {
  it('promotes a Reporter to Manager', async () => {
    const { manager, reporter } = await createOrganization(server);

    expect((await sendAccessChange(manager, reporter, { role: 'manager' })).body.role).toBe('manager');
  });

  it('restricts a Reporter to chosen listings', async () => {
    const { manager, reporter, cabin } = await setUpTeam();

    await sendAccessChange(manager, reporter, { scopeAll: false, addListingIds: [cabin.id] });

    expect(await listVisibleListingNames(reporter)).toEqual(['Cabin']);
  });

  it('adds and removes listings in one change', async () => {
    const { manager, scopedReporter, cabin, loft } = await setUpTeam();

    await sendAccessChange(manager, scopedReporter, { addListingIds: [cabin.id], removeListingIds: [loft.id] });

    expect(await listVisibleListingNames(scopedReporter)).toEqual(['Cabin']);
  });

  it('can add a listing that is already chosen', async () => {
    const { manager, scopedReporter, loft } = await setUpTeam();

    const response = await sendAccessChange(manager, scopedReporter, { addListingIds: [loft.id, loft.id] });

    expect(response.body.listingCount).toBe(1);
  });

  it('cannot grant the admin role', async () => {
    const { manager, reporter } = await createOrganization(server);

    expect((await sendAccessChange(manager, reporter, { role: 'admin' })).status).toBe(403);
  });

  it('cannot edit themselves', async () => {
    const { manager } = await createOrganization(server);

    expect((await sendAccessChange(manager, manager, { scopeAll: false })).status).toBe(403);
  });

  it.each([{ role: 'reporter' }, { scopeAll: false }])('cannot apply %j to an administrator', async (change) => {
    const { admin, manager } = await createOrganization(server);

    expect((await sendAccessChange(manager, admin, change)).status).toBe(403);
  });

  it("changes nothing if one listing is another organization's", async () => {
    const { manager, reporter, cabin } = await setUpTeam();
    const foreignListing = (await setUpTeam()).cabin;

    const response = await sendAccessChange(manager, reporter, {
      scopeAll: false,
      addListingIds: [cabin.id, foreignListing.id],
    });

    expect(response.status).toBe(404);
    expect(await listVisibleListingNames(reporter)).toEqual(['Cabin', 'Loft']);
  });
});

describe('a scoped Manager', () => {
  it("adds their own listing to a Reporter's other listings", async () => {
    const { scopedManager, scopedReporter, cabin } = await setUpTeam();

    await sendAccessChange(scopedManager, scopedReporter, { addListingIds: [cabin.id] });

    expect(await listVisibleListingNames(scopedReporter)).toEqual(['Cabin', 'Loft']);
  });

  it.each(['addListingIds', 'removeListingIds'])('gets 404 for %s outside their scope', async (field) => {
    const { scopedManager, scopedReporter, loft } = await setUpTeam();

    expect((await sendAccessChange(scopedManager, scopedReporter, { [field]: [loft.id] })).status).toBe(404);
  });

  it.each([{ role: 'manager' }, { scopeAll: true }])('cannot apply %j to a Reporter', async (change) => {
    const { scopedManager, scopedReporter } = await setUpTeam();

    expect((await sendAccessChange(scopedManager, scopedReporter, change)).status).toBe(403);
  });

  it('cannot widen their own scope', async () => {
    const { scopedManager, loft } = await setUpTeam();

    expect((await sendAccessChange(scopedManager, scopedManager, { addListingIds: [loft.id] })).status).toBe(403);
  });
});

describe('an administrator', () => {
  it('gives a new administrator the whole portfolio', async () => {
    const { admin, scopedReporter } = await setUpTeam();

    await sendAccessChange(admin, scopedReporter, { role: 'admin' });

    expect(await listVisibleListingNames(scopedReporter)).toEqual(['Cabin', 'Loft']);
  });

  it('demotes and restricts another administrator in one change', async () => {
    const { admin, manager, loft } = await setUpTeam();
    await sendAccessChange(admin, manager, { role: 'admin' });

    await sendAccessChange(admin, manager, { role: 'reporter', scopeAll: false, addListingIds: [loft.id] });

    expect(await listVisibleListingNames(manager)).toEqual(['Loft']);
  });
});
