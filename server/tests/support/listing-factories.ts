import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { getSampleView } from '../../dev/sample-photos.ts';
import { listingSchema, snapshotRoomSchema, snapshotShotSchema } from '../../src/modules/listings/schemas.ts';
import { createApiClient } from './api-client.ts';
import type { TestServer } from './start-test-server.ts';

const listingResponseSchema = listingSchema.pick({ id: true, snapshot: true });

interface RoomOptions {
  name: string;
  /** Views of dev/photos. Each becomes a reference shot. */
  views: string[];
}

interface ListingOptions {
  manager: { id: string };
  name?: string;
  timezone?: string;
  rooms?: RoomOptions[];
}

interface ShotOptions {
  manager: { id: string };
  listingId: string;
  roomId: string;
  view: string;
  shotId?: string;
  replacesShotId?: string;
}

interface TestRoom {
  id: string;
  name: string;
  shots: { id: string; view: string; mediaKey: string }[];
}

export interface TestListing {
  id: string;
  name: string;
  snapshotId: string;
  rooms: TestRoom[];
}

/** Returns the response whatever its status. */
export async function sendReferenceShot(server: TestServer, options: ShotOptions): Promise<Response> {
  const { manager, listingId, roomId, view, shotId = randomUUID(), replacesShotId } = options;
  const client = await createApiClient(server, manager);
  const deviceTime = server.clock.now().toISOString();
  return client
    .put(`/listings/${listingId}/rooms/${roomId}/shots/${shotId}`)
    .field({ caption: getSampleView(view).caption, capturedAt: deviceTime, deviceTime })
    .field(replacesShotId ? { replacesShotId } : {})
    .attach('photo', await server.readPhoto(view, 'reference'), 'photo.jpg');
}

async function createRoom(
  server: TestServer,
  { manager, listingId }: Pick<ShotOptions, 'manager' | 'listingId'>,
  { name, views }: RoomOptions,
): Promise<TestRoom> {
  const client = await createApiClient(server, manager);
  const type = views[0] ? getSampleView(views[0]).roomType : 'other';
  const roomResponse = await client.post(`/listings/${listingId}/rooms`).send({ name, type }).expect(200);
  const room: TestRoom = { id: snapshotRoomSchema.parse(roomResponse.body).id, name, shots: [] };

  for (const view of views) {
    const response = await sendReferenceShot(server, { manager, listingId, roomId: room.id, view });
    if (!response.ok) throw new Error(`uploadReferenceShot failed for view=${view}: ${response.text}`);
    const { id, mediaKey } = snapshotShotSchema.parse(response.body);
    room.shots.push({ id, view, mediaKey });
  }
  return room;
}

export async function createListing(server: TestServer, options: ListingOptions): Promise<TestListing> {
  const { manager, name = `Unit ${randomUUID().slice(0, 8)}`, timezone = 'UTC' } = options;
  const client = await createApiClient(server, manager);
  const creationResponse = await client.post('/listings').send({ name, timezone }).expect(200);
  const listingId = listingResponseSchema.parse(creationResponse.body).id;

  const rooms: TestRoom[] = [];
  for (const room of options.rooms ?? [{ name: 'Bedroom', views: ['bed-doorway'] }]) {
    rooms.push(await createRoom(server, { manager, listingId }, room));
  }

  const response = await client.get(`/listings/${listingId}`).expect(200);
  return { id: listingId, name, snapshotId: listingResponseSchema.parse(response.body).snapshot.id, rooms };
}
