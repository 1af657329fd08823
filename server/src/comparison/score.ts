import type { Region } from './extract-regions.ts';
import type { Finding } from './types.ts';

/** A region with a smaller confidentArea is noise. Both are fractions of the frame. */
const MIN_CONFIDENT_AREA = 0.0002;
const MIN_MAJOR_AREA = 0.001;

/** @param comparedArea The fraction of the frame that both photos show and no ignore region covers. */
export function scoreRegions(regions: Region[], comparedArea: number): { score: number; findings: Finding[] } {
  const changes = regions.filter(({ confidentArea }) => confidentArea >= MIN_CONFIDENT_AREA);
  if (changes.length === 0) return { score: 1, findings: [] };

  const changedArea = changes.reduce((sum, { area }) => sum + area, 0);
  const findings = changes.toSorted((first, second) => second.area - first.area).map(createFinding);
  return { score: Math.max(0, 1 - changedArea / comparedArea), findings };
}

function createFinding({ box, area }: Region): Finding {
  return { ...box, severity: area >= MIN_MAJOR_AREA ? 'major' : 'minor', label: 'region_changed' };
}
