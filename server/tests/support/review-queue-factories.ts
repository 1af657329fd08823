import type { TestUser } from './account-factories.ts';
import { insertInspection } from './insert-inspection.ts';
import type { TestListing } from './listing-factories.ts';
import type { TestServer } from './start-test-server.ts';

interface ReviewQueueOptions {
  listing: TestListing;
  reporter: TestUser;
  inspectionCount: number;
  flaggedRoomCount: number;
}

/** Inserts submitted inspections without photos, which is fast enough for a whole day's queue. */
export async function fillReviewQueue(
  server: TestServer,
  { inspectionCount, ...values }: ReviewQueueOptions,
): Promise<void> {
  for (let index = 0; index < inspectionCount; index++) {
    await insertInspection(server, {
      ...values,
      status: 'submitted',
      submittedAt: server.clock.now(),
      unresolvedRoomCount: values.flaggedRoomCount,
    });
  }
}
