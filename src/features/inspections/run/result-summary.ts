import type { InspectionRun, RunRoom } from '../inspection-run';

type ResultSummary = 'notUploaded' | 'checking' | 'needsReview' | 'allPassed';

export function getResultSummary({ rooms }: InspectionRun): ResultSummary {
  function hasRoom(...statuses: RunRoom['status'][]): boolean {
    return rooms.some(({ status }) => statuses.includes(status));
  }

  if (hasRoom('queued', 'failed')) return 'notUploaded';
  if (hasRoom('uploading', 'comparing')) return 'checking';
  return hasRoom('flagged', 'error', 'retake_requested') ? 'needsReview' : 'allPassed';
}
