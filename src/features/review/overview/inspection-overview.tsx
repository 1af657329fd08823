import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design';
import type { Schemas } from '@/lib/api';

import { PromotePhotosCard } from '../decisions/promote-photos-card';
import { RoomCheckCard } from '../rooms/room-check-card';
import { RoomCheckRow } from '../rooms/room-check-row';
import { InspectionNotices } from './inspection-notices';
import { InspectionSummaryCard } from './inspection-summary-card';
import { ProblemReportItem } from './problem-report-item';

/** Rooms with these statuses get a card each, in this order. The others share one list. */
const CARD_STATUSES: Schemas['RoomCheck']['status'][] = ['flagged', 'error', 'retake_requested'];

export function InspectionOverview({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation();
  const { roomChecks, problemReports } = inspection;
  const cardRoomChecks = CARD_STATUSES.flatMap((status) =>
    roomChecks.filter((roomCheck) => roomCheck.status === status),
  );
  const rowRoomChecks = roomChecks.filter(({ status }) => !CARD_STATUSES.includes(status));

  return (
    <>
      <InspectionSummaryCard inspection={inspection} />
      <InspectionNotices inspection={inspection} />
      {cardRoomChecks.map((roomCheck) => (
        <RoomCheckCard key={roomCheck.id} inspection={inspection} roomCheck={roomCheck} />
      ))}
      {problemReports.length > 0 && (
        <Card title={t('review.problems.title')}>
          {problemReports.map((report) => (
            <ProblemReportItem key={report.id} inspection={inspection} report={report} />
          ))}
        </Card>
      )}
      {rowRoomChecks.length > 0 && (
        <Card variant="rows">
          {rowRoomChecks.map((roomCheck) => (
            <RoomCheckRow key={roomCheck.id} inspectionId={inspection.id} roomCheck={roomCheck} />
          ))}
        </Card>
      )}
      <PromotePhotosCard inspection={inspection} />
    </>
  );
}
