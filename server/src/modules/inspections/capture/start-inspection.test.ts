import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readInspection } from '../../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createListingScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

function sendStart(client, listing, { id = randomUUID(), ...times } = {}) {
  const now = server.clock.now().toISOString();
  return client
    .put(`/inspections/${id}`)
    .send({ listingId: listing.id, snapshotId: listing.snapshotId, startedAt: now, deviceTime: now, ...times });
}

it('creates one pending room check per room', async () => {
  const { reporterClient, listing } = await createListingScenario(server);

  const response = await sendStart(reporterClient, listing);

  expect(await readInspection(server, response.body)).toMatchObject({
    status: 'in_progress',
    roomChecks: [{ name: 'Bedroom', status: 'pending' }],
  });
});

it('acknowledges a repeated start', async () => {
  const { reporterClient, listing } = await createListingScenario(server);
  const id = randomUUID();
  await sendStart(reporterClient, listing, { id });

  const response = await sendStart(reporterClient, listing, { id });

  expect(response.body).toEqual({ id });
});

it("returns 409 for the id of another user's inspection", async () => {
  const { reporterClient, managerClient, listing } = await createListingScenario(server);
  const { body } = await sendStart(reporterClient, listing);

  const response = await sendStart(managerClient, listing, { id: body.id });

  expect(response.body.code).toBe('id_conflict');
});

it.each([
  ['a room without shots', [{ name: 'Bedroom', views: [] }]],
  ['no rooms', []],
])('returns 409 for a listing with %s', async (_description, rooms) => {
  const { reporterClient, manager } = await createListingScenario(server);
  const listing = await createListing(server, { manager, rooms });

  const response = await sendStart(reporterClient, listing);

  expect(response.body.code).toBe('references_incomplete');
});

it('accepts an inspection that was started offline before its listing was deleted', async () => {
  const { reporterClient, managerClient, listing } = await createListingScenario(server);
  await managerClient.delete(`/listings/${listing.id}`).expect(204);

  const response = await sendStart(reporterClient, listing);

  expect(response.status).toBe(200);
});

it('dates an inspection by its start when it is uploaded two days later', async () => {
  server.clock.setTime(new Date('2027-01-06T18:00:00Z'));
  const { reporterClient, listing } = await createListingScenario(server, 'America/Los_Angeles');

  const response = await sendStart(reporterClient, listing, { startedAt: '2027-01-05T03:00:00Z' });

  expect((await readInspection(server, response.body)).localDate).toBe('2027-01-04');
});

it("corrects the start time by the phone's clock offset", async () => {
  server.clock.setTime(new Date('2027-01-06T12:00:00Z'));
  const { reporterClient, listing } = await createListingScenario(server, 'Europe/London');

  const response = await sendStart(reporterClient, listing, {
    startedAt: '2027-01-05T11:00:00Z',
    deviceTime: '2027-01-05T12:00:00Z',
  });

  expect(await readInspection(server, response.body)).toMatchObject({
    localDate: '2027-01-06',
    clockOffsetMinutes: -1440,
  });
});
