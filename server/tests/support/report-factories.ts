import { randomUUID } from 'node:crypto';
import { createdReportShareSchema } from '../../src/modules/reports/schemas.ts';
import { createApiClient } from './api-client.ts';
import { getRoomCheckByName, readInspection, type DecisionOptions } from './inspection-factories.ts';
import type { TestServer } from './start-test-server.ts';

export async function createReportShare(
  server: TestServer,
  { manager, inspection, includeProblemReports }: DecisionOptions & { includeProblemReports?: boolean },
): Promise<{ id: string; url: string }> {
  const client = await createApiClient(server, manager);
  const response = await client
    .post(`/inspections/${inspection.id}/report-shares`)
    .send({ includeProblemReports })
    .expect(200);
  return createdReportShareSchema.pick({ id: true, url: true }).parse(response.body);
}

/** Reports damage in the room "Bedroom", with a photo. */
export async function createDamageReport(
  server: TestServer,
  { reporter, inspection, note }: { reporter: { id: string }; inspection: { id: string }; note: string },
): Promise<void> {
  const { roomId } = getRoomCheckByName(await readInspection(server, inspection), 'Bedroom');
  const deviceTime = server.clock.now().toISOString();
  const client = await createApiClient(server, reporter);
  await client
    .put(`/inspections/${inspection.id}/problem-reports/${randomUUID()}`)
    .field({ roomId, kind: 'damage', note, reportedAt: deviceTime, deviceTime })
    .attach('photo', await server.readPhoto('bed-doorway', 'defect'), 'photo.jpg')
    .expect(200);
}
