import type { ReactElement, ReactNode } from 'react';

interface Step {
  title: string;
  description: string;
  action?: ReactNode;
}

export function StepList({ steps }: { steps: Step[] }): ReactElement {
  return (
    <ol className="grid gap-6 @2xl:grid-cols-3">
      {steps.map(({ title, description, action }, index) => (
        <li key={title} className="flex gap-3">
          <span
            aria-hidden
            className="grid size-7 shrink-0 place-items-center rounded-full bg-inverted text-t3 font-bold text-on-inverted"
          >
            {index + 1}
          </span>
          <div className="pt-1">
            <h3 className="font-bold">{title}</h3>
            <p className="mt-1 leading-normal text-muted">{description}</p>
            {action && <div className="mt-3">{action}</div>}
          </div>
        </li>
      ))}
    </ol>
  );
}
