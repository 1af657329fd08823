import type { Scenario, ScenarioContext } from '../scenario';
import { getSeedListing } from '../seed-listings';

async function shareSeedReport(context: ScenarioContext): Promise<{ id: string; url: string }> {
  const [inspection] = (await getSeedListing(context, 'Dune Cottage')).recentInspections;
  if (!inspection) throw new Error('The seed data has no inspection of the listing with name=Dune Cottage');
  return context.api.createReportShare({
    path: { inspectionId: inspection.id },
    body: { includeProblemReports: true },
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'report.default',
    login: 'manager',
    async run(context) {
      await context.page.goto((await shareSeedReport(context)).url);
    },
  },
  {
    name: 'report.expired',
    login: 'manager',
    async run(context) {
      const { id, url } = await shareSeedReport(context);
      await context.api.revokeReportShare({ path: { reportShareId: id } });
      await context.page.goto(url);
    },
  },
];
