import type { Scenario } from '../scenario';
import { LONG_PERSON_NAME } from '../seed-inspections';
import { MAX_LENGTH_NAME } from '../seed-listings';

export const scenarios: Scenario[] = [
  { name: 'retakes.default', login: 'reporter', run: ({ openApp }) => openApp('/retakes') },
  { name: 'retakes.empty', login: 'scopedReporter', run: ({ openApp }) => openApp('/retakes') },
  {
    name: 'retakes.offline',
    login: 'reporter',
    async run({ openApp, disconnectApi }) {
      await openApp('/retakes');
      await disconnectApi();
      await openApp('/retakes');
    },
  },
  {
    name: 'retakes.canceled',
    login: 'reporter',
    async run({ page, openApp, editResponse }) {
      await editResponse('getRetakeRequest', (retake) => ({ ...retake, status: 'canceled' }));
      await openApp('/retakes');
      await page.getByRole('button', { name: 'Sea View Loft' }).last().click();
    },
  },
  {
    name: 'retakes.long-names',
    login: 'reporter',
    async run({ openApp, editResponse }) {
      await editResponse('listRetakeRequests', (page) => ({
        ...page,
        items: page.items.map((retake) => ({
          ...retake,
          listing: { ...retake.listing, name: MAX_LENGTH_NAME },
          room: { ...retake.room, name: MAX_LENGTH_NAME },
          requestedBy: { ...retake.requestedBy, displayName: LONG_PERSON_NAME },
        })),
      }));
      await openApp('/retakes');
    },
  },
];
