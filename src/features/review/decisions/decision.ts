import { createContext, use } from 'react';

import type { Schemas } from '@/lib/api';

/** Holds the inspection as it was displayed when the Manager began, so a refetch cannot change its `revision`. */
export interface Decision {
  kind: 'accept' | 'retake';
  inspection: Schemas['Inspection'];
  roomCheck: Schemas['RoomCheck'];
}

export interface DecisionFormProps {
  decision: Decision;
  isOpen: boolean;
  onClose: () => void;
}

type StartDecision = (decision: Decision) => void;

export const DecisionContext = createContext<StartDecision | null>(null);

export function useStartDecision(): StartDecision {
  const startDecision = use(DecisionContext);
  if (!startDecision) throw new Error('useStartDecision was called outside DecisionProvider');
  return startDecision;
}
