import type { ReactElement } from 'react';

const ROW_COUNT = 5;

export function SkeletonRows(): ReactElement {
  return (
    <div role="progressbar" aria-label="Loading" className="divide-y divide-divider motion-safe:animate-pulse">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <div key={index} className="flex h-13 items-center gap-3 px-5">
          <div className="size-8 rounded-full bg-fill" />
          <div className="h-3.5 w-1/3 rounded-r1 bg-fill" />
          <div className="ml-auto h-3.5 w-1/6 rounded-r1 bg-fill" />
        </div>
      ))}
    </div>
  );
}
