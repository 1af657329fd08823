import { addDays } from 'date-fns/addDays';
import type { ParseKeys } from 'i18next';

import type { Schemas } from '@/lib/api/api-client';

import type { Scenario, ScenarioContext } from '../scenario';
import { applyLongNames, openSeedInspection } from '../seed-inspections';
import { MAX_LENGTH_NAME } from '../seed-listings';

interface ReviewState {
  listingName?: string;
  login?: Scenario['login'];
  prepare?: (context: ScenarioContext) => Promise<void>;
  /** The keys of the texts to click, in order. */
  clicks?: ParseKeys[];
}

function createScenario(
  state: string,
  { listingName = 'Harbor Suite', login = 'manager', prepare, clicks = [] }: ReviewState = {},
): Scenario {
  return {
    name: `review.${state}`,
    login,
    async run(context) {
      await prepare?.(context);
      await openSeedInspection(context, listingName);
      for (const key of clicks) {
        await context.page
          .getByRole('button', { name: context.t(key, { room: '' }) })
          .first()
          .click();
      }
    },
  };
}

function failComparison(roomCheck: Schemas['RoomCheck']): Schemas['RoomCheck'] {
  if (roomCheck.status !== 'flagged') return roomCheck;
  const shots = roomCheck.shots.map((shot): Schemas['ShotCheck'] => {
    if (shot.latestPhoto?.comparisonStatus !== 'flagged') return shot;
    return { ...shot, latestPhoto: { ...shot.latestPhoto, comparisonStatus: 'error', score: null, findings: [] } };
  });
  return { ...roomCheck, status: 'error', score: null, shots };
}

async function stubReportShare({ api, stubResponse }: ScenarioContext): Promise<void> {
  const now = new Date();
  const share = {
    id: 'share-1',
    createdAt: now.toISOString(),
    expiresAt: addDays(now, 7).toISOString(),
    createdBy: await api.getCurrentUser({}),
    includeProblemReports: false,
  };
  await stubResponse('listReportShares', { items: [share] });
}

export const scenarios: Scenario[] = [
  createScenario('flagged'),
  createScenario('compare', { clicks: ['review.compare.open'] }),
  createScenario('compare-landscape', {
    listingName: 'Room 206',
    clicks: ['review.compare.open', 'design.previousPhoto'],
  }),
  createScenario('accept', { clicks: ['review.accept.action'] }),
  createScenario('request-retake', { clicks: ['review.retake.action', 'review.retake.commonReasons.bed'] }),
  createScenario('assignee', { clicks: ['review.retake.action', 'review.retake.assignee'] }),
  createScenario('conflict', {
    prepare: ({ failOperation }) => failOperation('acceptRoomCheck', 409, 'revision_mismatch'),
    clicks: ['review.accept.action', 'review.accept.submit'],
  }),
  createScenario('second-attempt', { listingName: 'Room 206' }),
  createScenario('room', { listingName: 'Room 206', clicks: ['review.room.openDetails'] }),
  createScenario('open-retake', { listingName: 'Sea View Loft' }),
  createScenario('comparison-error', {
    prepare: ({ editResponse }) =>
      editResponse('getInspection', (inspection) => ({
        ...inspection,
        roomChecks: inspection.roomChecks.map(failComparison),
      })),
  }),
  createScenario('problem-reports', { listingName: 'Lighthouse Flat' }),
  createScenario('notices', {
    listingName: 'Sunset Villa',
    prepare: ({ editResponse }) =>
      editResponse('getInspection', (inspection) => ({
        ...inspection,
        isSnapshotOutdated: true,
        clockOffsetMinutes: -47,
      })),
  }),
  createScenario('in-progress', { listingName: 'Room 204' }),
  createScenario('reporter', { login: 'reporter' }),
  createScenario('approved', { listingName: 'Dune Cottage' }),
  createScenario('promote', { listingName: 'Dune Cottage', clicks: ['review.promote.action'] }),
  createScenario('share', {
    listingName: 'Lighthouse Flat',
    prepare: stubReportShare,
    clicks: ['reports.title'],
  }),
  createScenario('loading', { prepare: ({ delayOperation }) => delayOperation('getInspection') }),
  createScenario('long-names', {
    prepare: ({ editResponse }) =>
      editResponse('getInspection', (inspection) => ({
        ...applyLongNames(inspection),
        roomChecks: inspection.roomChecks.map((roomCheck) => ({ ...roomCheck, name: MAX_LENGTH_NAME })),
      })),
  }),
];
