import type { ReactElement } from 'react';

import { InspectionCamera } from './inspection-camera';
import { RunningInspection } from './running-inspection';

export function InspectionCameraScreen(): ReactElement {
  return <RunningInspection>{(run) => <InspectionCamera run={run} />}</RunningInspection>;
}
