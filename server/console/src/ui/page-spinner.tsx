import { LoaderCircle } from 'lucide-react';
import type { ReactElement } from 'react';

export function PageSpinner(): ReactElement {
  return (
    <div role="progressbar" aria-label="Loading" className="grid h-[70dvh] place-items-center">
      <LoaderCircle className="size-6 animate-spin text-disabled" />
    </div>
  );
}
