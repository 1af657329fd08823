import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoAccessState, Screen } from '@/design';

import { RunningInspection } from '../running-inspection';
import { ProblemReportForm } from './problem-report-form';

export function ProblemReportScreen(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();

  return (
    <RunningInspection>
      {(run) => {
        const room = run.rooms.find(({ id }) => id === roomId);
        return room ? (
          <ProblemReportForm run={run} room={room} />
        ) : (
          <Screen header="close">
            <NoAccessState />
          </Screen>
        );
      }}
    </RunningInspection>
  );
}
