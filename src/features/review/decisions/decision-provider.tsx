import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { AcceptSheet } from './accept-sheet';
import { DecisionContext, type Decision } from './decision';
import { RequestRetakeSheet } from './request-retake-sheet';

/** Renders the decision sheets outside the room cards, because a card unmounts when its room's status changes. */
export function DecisionProvider({ children }: PropsWithChildren): ReactElement {
  const [decision, setDecision] = useState<Decision>();
  const [isOpen, setIsOpen] = useState(false);
  const DecisionForm = decision?.kind === 'accept' ? AcceptSheet : RequestRetakeSheet;

  function startDecision(nextDecision: Decision): void {
    setDecision(nextDecision);
    setIsOpen(true);
  }

  return (
    <DecisionContext value={startDecision}>
      {children}
      {decision && (
        <DecisionForm
          key={decision.roomCheck.id}
          decision={decision}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </DecisionContext>
  );
}
