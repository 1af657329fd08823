import type { ReactElement } from 'react';
import { ButtonLink } from '../ui/button-link.tsx';
import { PageHeader } from '../ui/page-header.tsx';

export default function NotFoundPage(): ReactElement {
  return (
    <div className="flex flex-col items-center gap-2 py-24 text-center">
      <PageHeader title="Page not found" description="Check the address, or start again from the overview." />
      <ButtonLink to="/" variant="brand">
        Go to overview
      </ButtonLink>
    </div>
  );
}
