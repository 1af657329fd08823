import type { ReactElement } from 'react';

const TILE_COUNT = 4;

export function OverviewSkeleton(): ReactElement {
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="grid grid-cols-2 gap-3 motion-safe:animate-pulse lg:grid-cols-4"
    >
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <div key={index} className="h-29 rounded-r4 bg-fill" />
      ))}
      <div className="col-span-full mt-1 h-106 rounded-r4 bg-fill" />
    </div>
  );
}
