import { fork } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOrganization, createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { insertInspection } from '../../../tests/support/insert-inspection.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { createBoss } from '../../jobs/job-queue.ts';
import { copyListingJob } from './copy-listing-job.ts';

const STALLED_WORKER_URL = new URL('../../../tests/support/stalled-copy-worker.ts', import.meta.url);

async function createSource() {
  const organization = await createOrganization(server);
  const { manager } = organization;
  const rooms = [
    { name: 'Bedroom', views: ['bed-doorway'] },
    { name: 'Bathroom', views: ['basin', 'bath'] },
  ];
  const listing = await createListing(server, { manager, name: 'Source', timezone: 'Europe/Madrid', rooms });
  const client = await createApiClient(server, manager);
  const getJob = async (job) => (await client.get(`/copy-jobs/${job.id}`)).body;
  return {
    ...organization,
    listing,
    client,
    shotPath: `/listings/${listing.id}/rooms/${listing.rooms[0].id}/shots/${listing.rooms[0].shots[0].id}`,
    getJob,
    requestCopy: async (names) => (await client.post(`/listings/${listing.id}/copies`).send({ names })).body,
    getListingNames: async () => (await client.get('/listings')).body.items.map(({ name }) => name),
    async completeCopy(job) {
      await server.runJobs();
      const { targets } = await getJob(job);
      return (await client.get(`/listings/${targets[0].createdListingId}`)).body;
    },
  };
}

async function killWorkerDuringCopy() {
  const worker = fork(STALLED_WORKER_URL, [server.databaseUrl], { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => void worker.kill('SIGKILL'));
  await once(worker, 'message');
  worker.kill('SIGKILL');
  await once(worker, 'exit');
}

async function expireActiveJobs() {
  await server.database.query("update pgboss.job set started_on = started_on - expire_in where state = 'active'");
  await createBoss(server.database).expire();
}

describe('a copy', () => {
  it('has the timezone, rooms and captions of its source', async () => {
    const { requestCopy, completeCopy } = await createSource();

    const copy = await completeCopy(await requestCopy(['Unit 12']));

    expect(copy).toMatchObject({ name: 'Unit 12', timezone: 'Europe/Madrid' });
    expect(copy.snapshot.rooms).toMatchObject([
      { name: 'Bedroom', type: 'bedroom', shots: [{ caption: 'Bed from doorway' }] },
      { name: 'Bathroom', type: 'bathroom', shots: [{ caption: 'Basin and mirror' }, { caption: 'Bath and towels' }] },
    ]);
  });

  it('has the ignore regions of its source', async () => {
    const { client, shotPath, requestCopy, completeCopy } = await createSource();
    await client.patch(shotPath).send({ ignoreRegions: [{ x: 0, y: 0, w: 0.5, h: 0.25 }] });

    const copy = await completeCopy(await requestCopy(['Unit 12']));

    expect(copy.snapshot.rooms[0].shots[0].ignoreRegions).toEqual([{ x: 0, y: 0, w: 0.5, h: 0.25 }]);
  });

  it('keeps a room that has no shots', async () => {
    const { client, shotPath, requestCopy, completeCopy } = await createSource();
    await client.delete(shotPath);

    const copy = await completeCopy(await requestCopy(['Unit 12']));

    expect(copy.snapshot.rooms[0]).toMatchObject({ name: 'Bedroom', shots: [] });
  });

  it('has no inspections', async () => {
    const { listing, reporter, requestCopy, completeCopy } = await createSource();
    await insertInspection(server, { listing, reporter, status: 'approved' });

    const copy = await completeCopy(await requestCopy(['Unit 12']));

    expect(copy.recentInspections).toEqual([]);
  });

  it('has no address note', async () => {
    const { listing, client, requestCopy, completeCopy } = await createSource();
    await client
      .put(`/listings/${listing.id}`)
      .send({ name: 'Source', addressNote: 'Door code 4821', timezone: 'UTC' });

    const copy = await completeCopy(await requestCopy(['Unit 12']));

    expect(copy.addressNote).toBeNull();
  });

  it('ignores an edit that was made after the request', async () => {
    const { client, shotPath, requestCopy, completeCopy } = await createSource();
    const job = await requestCopy(['Unit 12']);
    await client.patch(shotPath).send({ caption: 'Edited' }).expect(200);
    await client.delete(shotPath).expect(204);

    const copy = await completeCopy(job);

    expect(copy.snapshot.rooms[0].shots).toMatchObject([{ caption: 'Bed from doorway' }]);
  });

  it("keeps its photos when the source's media is deleted", async () => {
    const { listing, client, requestCopy, completeCopy } = await createSource();
    const copy = await completeCopy(await requestCopy(['Unit 12']));
    const sourceKey = listing.rooms[0].shots[0].mediaKey;
    const sourceBytes = await server.mediaStore.readObject(sourceKey);

    await server.mediaStore.deleteObject(sourceKey);

    const response = await client.get(`/media/${copy.snapshot.rooms[0].shots[0].mediaKey}`);
    expect(response.body).toEqual(sourceBytes);
  });

  it('is visible to the scoped Manager who requested it', async () => {
    const { orgId, listing } = await createSource();
    const scopedManager = await createUser(server, { orgId, role: 'manager', listingIds: [listing.id] });
    const client = await createApiClient(server, scopedManager);

    await client.post(`/listings/${listing.id}/copies`).send({ names: ['Unit 12'] });
    await server.runJobs();

    expect((await client.get('/listings')).body.items).toMatchObject([{ name: 'Source' }, { name: 'Unit 12' }]);
  });

  it("is not visible to the source's scoped Reporters", async () => {
    const { orgId, listing, requestCopy, completeCopy } = await createSource();
    const scopedReporter = await createUser(server, { orgId, role: 'reporter', listingIds: [listing.id] });
    const client = await createApiClient(server, scopedReporter);

    await completeCopy(await requestCopy(['Unit 12']));

    expect((await client.get('/listings')).body.items).toMatchObject([{ name: 'Source' }]);
  });
});

describe('copyListing', () => {
  it('returns 409 if a name is taken', async () => {
    const { requestCopy } = await createSource();

    expect(await requestCopy(['Unit 12', 'source'])).toMatchObject({ status: 409, code: 'listing_name_taken' });
  });

  it.each([
    { fault: 'no names', names: [] },
    { fault: 'a repeated name', names: ['Unit 12', ' unit 12'] },
    { fault: '201 names', names: Array.from({ length: 201 }, (_, index) => `Room ${index}`) },
  ])('returns 400 for $fault', async ({ names }) => {
    const { requestCopy } = await createSource();

    expect(await requestCopy(names)).toMatchObject({ status: 400, errors: [{ path: 'body.names' }] });
  });
});

describe('the copy job', () => {
  it('reports its progress', async () => {
    const { requestCopy, getJob } = await createSource();
    const job = await requestCopy(['Room 1', 'Room 2']);

    await server.runNextJob(copyListingJob);

    expect(await getJob(job)).toMatchObject({
      isFinished: false,
      createdCount: 1,
      targets: [
        { name: 'Room 1', status: 'created' },
        { name: 'Room 2', status: 'pending' },
      ],
    });
  });

  it('skips a name that was taken after the request', async () => {
    const { manager, requestCopy, getJob } = await createSource();
    const job = await requestCopy(['Room 1', 'Room 2']);
    await createListing(server, { manager, name: 'Room 1', rooms: [] });

    await server.runJobs();

    expect(await getJob(job)).toMatchObject({
      isFinished: true,
      targets: [{ status: 'name_taken' }, { status: 'created' }],
    });
  });

  it('creates one listing from two concurrent copies to one name', async () => {
    const { requestCopy, getJob, getListingNames } = await createSource();
    const jobs = [await requestCopy(['Unit 12']), await requestCopy(['Unit 12'])];

    await Promise.all([server.runNextJob(copyListingJob), server.runNextJob(copyListingJob)]);

    const results = await Promise.all(jobs.map(getJob));
    expect(results.map(({ targets }) => targets[0].status).sort()).toEqual(['created', 'name_taken']);
    expect(await getListingNames()).toEqual(['Source', 'Unit 12']);
  });

  it('finishes with failed names when the media store keeps failing', async () => {
    const { requestCopy, getJob } = await createSource();
    const job = await requestCopy(['Room 1', 'Room 2']);
    vi.spyOn(server.mediaStore, 'copyObject').mockRejectedValue(new Error('ENOSPC'));

    await server.runJobs();

    expect(await getJob(job)).toMatchObject({
      isFinished: true,
      targets: [{ status: 'failed' }, { status: 'failed' }],
    });
  });

  it('leaves no partial listing when its worker is killed, and completes on the retry', async () => {
    const { requestCopy, completeCopy, getListingNames } = await createSource();
    const job = await requestCopy(['Unit 12']);

    await killWorkerDuringCopy();
    expect(await getListingNames()).toEqual(['Source']);

    await expireActiveJobs();
    const copy = await completeCopy(job);
    expect(copy.snapshot.rooms.map(({ shots }) => shots.length)).toEqual([1, 2]);
  });
});
