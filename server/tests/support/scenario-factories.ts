import type { Inspection } from '../../src/modules/inspections/detail/schemas.ts';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import { createOrganization, type TestOrganization } from './account-factories.ts';
import { createApiClient, type ApiClient } from './api-client.ts';
import { createSubmittedInspection } from './inspection-factories.ts';
import { createListing, type TestListing } from './listing-factories.ts';
import type { TestServer } from './start-test-server.ts';

interface ListingScenario extends TestOrganization {
  listing: TestListing;
  /** The only shot of the listing's only room. */
  shot: TestListing['rooms'][number]['shots'][number];
  managerClient: ApiClient;
  reporterClient: ApiClient;
}

interface ReviewScenario extends ListingScenario {
  inspection: Inspection;
  roomCheckPath: string;
}

/** An organization with one listing, which has one bedroom with one shot. */
export async function createListingScenario(server: TestServer, timezone?: string): Promise<ListingScenario> {
  const organization = await createOrganization(server);
  const listing = await createListing(server, { manager: organization.manager, name: 'Harbor Suite', timezone });
  return {
    ...organization,
    listing,
    shot: getOnlyRow(getOnlyRow(listing.rooms).shots),
    managerClient: await createApiClient(server, organization.manager),
    reporterClient: await createApiClient(server, organization.reporter),
  };
}

/** A listing scenario with a submitted inspection whose room has `roomStatus`. */
export async function createReviewScenario(
  server: TestServer,
  roomStatus: 'passed' | 'flagged',
): Promise<ReviewScenario> {
  const scenario = await createListingScenario(server);
  const defectViews = roomStatus === 'flagged' ? [scenario.shot.view] : [];
  const inspection = await createSubmittedInspection(server, { ...scenario, defectViews });
  const roomCheckPath = `/inspections/${inspection.id}/room-checks/${getOnlyRow(inspection.roomChecks).id}`;
  return { ...scenario, inspection, roomCheckPath };
}
