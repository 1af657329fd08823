import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useIsReadOnly } from '@/lib/subscription';

import type { InspectionRun } from './inspection-run';
import { useInspectionRun } from './use-inspection-run';

/** Guards a route that adds to an inspection. A link to one that is not running here leads to its run screen. */
export function RunningInspection({ children }: { children: (run: InspectionRun) => ReactNode }): ReactNode {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const { run } = useInspectionRun();
  const isReadOnly = useIsReadOnly();
  // Decided once, so that a change on the server never interrupts a photo or a half-written note.
  const [wasRunning] = useState(run?.status === 'in_progress' && !isReadOnly);

  if (!run || !wasRunning) {
    return <Redirect href={{ pathname: '/inspections/[inspectionId]/run', params: { inspectionId } }} />;
  }
  return children(run);
}
