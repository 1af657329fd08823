import type { Schemas } from '@/lib/api/api-client';
import type { ScenarioContext } from './scenario';

export async function getSeedListing({ api }: Pick<ScenarioContext, 'api'>, name: string): Promise<Schemas['Listing']> {
  const [summary] = (await api.listListings({ query: { search: name } })).items;
  if (!summary) throw new Error(`The seed data has no listing with name=${name}`);
  return api.getListing({ path: { listingId: summary.id } });
}

export async function openSeedListing(context: ScenarioContext, name: string, subpath = ''): Promise<void> {
  const { id } = await getSeedListing(context, name);
  await context.openApp(`/listings/${id}${subpath}`);
}

export const MAX_LENGTH_NAME = 'The Presidential Oceanfront Penthouse Suite with Private Rooftop Terrace, West 2';
