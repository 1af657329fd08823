import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { createSubmittedInspection, startInspection } from '../../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createListingScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function downloadRows({ admin }) {
  const client = await createApiClient(server, admin);
  const response = await client.get('/inspection-export').expect(200);
  return Papa.parse(response.text, { header: true, skipEmptyLines: true }).data;
}

it("exports times in the listing's timezone with the minutes worked", async () => {
  server.clock.setTime(new Date('2027-01-06T17:45:00Z'));
  const scenario = await createListingScenario(server, 'America/New_York');
  await createSubmittedInspection(server, { ...scenario, startedAt: '2027-01-06T17:00:00Z' });

  expect(await downloadRows(scenario)).toMatchObject([
    {
      Date: '2027-01-06',
      Person: 'Marta Ruiz',
      Started: '2027-01-06 12:00',
      Submitted: '2027-01-06 12:45',
      Minutes: '45',
    },
  ]);
});

it('escapes a listing name that is a spreadsheet formula', async () => {
  const scenario = await createListingScenario(server);
  const listing = await createListing(server, { manager: scenario.manager, name: '=SUM(1,2)' });
  await startInspection(server, { ...scenario, listing });

  expect(await downloadRows(scenario)).toMatchObject([{ Listing: "'=SUM(1,2)" }]);
});

it('exports every row of a history that spans several pages', async () => {
  const scenario = await createListingScenario(server);
  const { id } = await startInspection(server, scenario);
  await server.database.query(
    `insert into inspections (id, org_id, listing_id, snapshot_id, reporter_id, local_date, started_at)
     select gen_random_uuid(), org_id, listing_id, snapshot_id, reporter_id, local_date, started_at
     from inspections, generate_series(1, 1200) where id = $1`,
    [id],
  );

  const rows = await downloadRows(scenario);

  expect(rows).toHaveLength(1201);
  expect(new Set(rows.map(({ ID }) => ID)).size).toBe(1201);
});
