import type { Finding } from './types.ts';

export const MIN_PASSING_SCORE = 0.9;

export function isFlagged(result: { score: number; findings: readonly Pick<Finding, 'severity'>[] }): boolean {
  return result.score < MIN_PASSING_SCORE || result.findings.some((finding) => finding.severity === 'major');
}
