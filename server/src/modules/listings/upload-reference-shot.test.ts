import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListing, sendReferenceShot } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function createRoomWithShots(views) {
  const { manager } = await createOrganization(server);
  const listing = await createListing(server, { manager, rooms: [{ name: 'Room', views }] });
  const client = await createApiClient(server, manager);
  const [room] = listing.rooms;
  return {
    listing,
    room,
    client,
    uploadShot: (options) => sendReferenceShot(server, { manager, listingId: listing.id, roomId: room.id, ...options }),
    async getCaptions() {
      const response = await client.get(`/listings/${listing.id}`);
      return response.body.snapshot.rooms[0].shots.map(({ caption }) => caption);
    },
  };
}

describe('uploadReferenceShot', () => {
  it('responds with the id that the phone generated', async () => {
    const { uploadShot } = await createRoomWithShots([]);
    const shotId = randomUUID();

    const response = await uploadShot({ view: 'sofa', shotId });

    expect(response.body).toMatchObject({ id: shotId, caption: 'Sofa and table', width: 96, height: 128 });
  });

  it('creates one shot when two retries arrive together', async () => {
    const { uploadShot, getCaptions } = await createRoomWithShots([]);
    const upload = { view: 'sofa', shotId: randomUUID() };

    const responses = await Promise.all([uploadShot(upload), uploadShot(upload)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await getCaptions()).toEqual(['Sofa and table']);
  });

  it('does not create a seventh shot from two concurrent uploads', async () => {
    const { uploadShot, getCaptions } = await createRoomWithShots(Array(5).fill('sofa'));

    const responses = await Promise.all([uploadShot({ view: 'basin' }), uploadShot({ view: 'bath' })]);

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual(['shot_limit_reached']);
    expect(await getCaptions()).toHaveLength(6);
  });

  it('keeps the position of a replaced shot', async () => {
    const { room, uploadShot, getCaptions } = await createRoomWithShots(['basin', 'bath']);

    await uploadShot({ view: 'sofa', replacesShotId: room.shots[0].id });

    expect(await getCaptions()).toEqual(['Sofa and table', 'Bath and towels']);
  });

  it('replaces a shot of a full room', async () => {
    const { room, uploadShot } = await createRoomWithShots(Array(6).fill('sofa'));

    const response = await uploadShot({ view: 'bath', replacesShotId: room.shots[0].id });

    expect(response.status).toBe(200);
  });

  it('keeps only the later of two queued replacements of one shot', async () => {
    const { room, uploadShot, getCaptions } = await createRoomWithShots(['basin']);

    await uploadShot({ view: 'bath', replacesShotId: room.shots[0].id });
    await uploadShot({ view: 'sofa', replacesShotId: room.shots[0].id });

    expect(await getCaptions()).toEqual(['Sofa and table']);
  });

  it('does not replace a shot that was added after its target was deleted', async () => {
    const { listing, room, client, uploadShot, getCaptions } = await createRoomWithShots(['basin']);
    await client.delete(`/listings/${listing.id}/rooms/${room.id}/shots/${room.shots[0].id}`).expect(204);
    await uploadShot({ view: 'bath' });

    await uploadShot({ view: 'sofa', replacesShotId: room.shots[0].id });

    expect(await getCaptions()).toEqual(['Sofa and table', 'Bath and towels']);
  });

  it('keeps the old shot when storing its replacement fails', async () => {
    const { room, uploadShot, getCaptions } = await createRoomWithShots(['basin']);
    vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValue(new Error('ENOSPC'));

    const response = await uploadShot({ view: 'sofa', replacesShotId: room.shots[0].id });

    expect(response.status).toBe(500);
    expect(await getCaptions()).toEqual(['Basin and mirror']);
  });

  it('leaves an earlier inspection with the reference that it pinned', async () => {
    const { listing, room, client, uploadShot } = await createRoomWithShots(['basin']);
    const inspectionPath = `/inspections/${randomUUID()}`;
    const deviceTime = new Date().toISOString();
    await client
      .put(inspectionPath)
      .send({ listingId: listing.id, snapshotId: listing.snapshotId, startedAt: deviceTime, deviceTime });

    await uploadShot({ view: 'sofa', replacesShotId: room.shots[0].id });

    const [pinnedShot] = (await client.get(inspectionPath)).body.roomChecks[0].shots;
    expect(pinnedShot).toMatchObject({ caption: 'Basin and mirror', mediaKey: room.shots[0].mediaKey });
    expect((await client.get(`/media/${pinnedShot.mediaKey}`)).status).toBe(200);
  });

  it('acknowledges a shot that was queued before its room was deleted', async () => {
    const { listing, room, client, uploadShot } = await createRoomWithShots([]);
    await client.delete(`/listings/${listing.id}/rooms/${room.id}`).expect(204);

    expect((await uploadShot({ view: 'sofa' })).status).toBe(200);
  });

  it('acknowledges a shot that was queued before its listing was deleted', async () => {
    const { listing, client, uploadShot } = await createRoomWithShots([]);
    await client.delete(`/listings/${listing.id}`).expect(204);

    expect((await uploadShot({ view: 'sofa' })).status).toBe(200);
  });

  it("returns 409 for the id of another organization's shot", async () => {
    const foreign = await createRoomWithShots(['basin']);
    const { uploadShot } = await createRoomWithShots([]);

    const response = await uploadShot({ view: 'sofa', shotId: foreign.room.shots[0].id });

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });
});
