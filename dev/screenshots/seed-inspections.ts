import type { Schemas } from '@/lib/api/api-client';

import type { ScenarioContext } from './scenario';
import { MAX_LENGTH_NAME } from './seed-listings';

export const LONG_PERSON_NAME = 'María de los Ángeles Fernández-Villaverde y Echeverría de la Santísima Trinidad';

/** Opens the newest inspection of the listing. */
export async function openSeedInspection({ api, openApp }: ScenarioContext, listingName: string): Promise<void> {
  const [inspection] = (await api.listInspections({ query: { search: listingName } })).items;
  if (!inspection) throw new Error(`The seed data has no inspection with listingName=${listingName}`);
  await openApp(`/inspections/${inspection.id}`);
}

export function applyLongNames<Inspection extends Pick<Schemas['Inspection'], 'listing' | 'reporter'>>(
  inspection: Inspection,
): Inspection {
  return {
    ...inspection,
    listing: { ...inspection.listing, name: MAX_LENGTH_NAME },
    reporter: { ...inspection.reporter, displayName: LONG_PERSON_NAME },
  };
}
