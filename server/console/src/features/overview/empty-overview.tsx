import type { ReactElement } from 'react';
import { ButtonLink } from '../../ui/button-link.tsx';
import { Card } from '../../ui/card.tsx';
import { StepList } from '../../ui/step-list.tsx';

const STEPS = [
  {
    title: 'Add your team',
    description: 'Create an account for each Manager and each Reporter, or import them from a spreadsheet.',
    action: (
      <ButtonLink to="/people" variant="brand">
        Add people
      </ButtonLink>
    ),
  },
  {
    title: 'Photograph each room once',
    description: 'In the Roomtrue app, you or a Manager add listings and take their reference photos.',
  },
  {
    title: 'Inspect after cleaning',
    description: 'Reporters photograph the same views. Every submitted inspection is counted here.',
  },
];

export function EmptyOverview(): ReactElement {
  return (
    <Card title="No inspections in this period" description="New to Roomtrue? Three steps get you started.">
      <StepList steps={STEPS} />
    </Card>
  );
}
