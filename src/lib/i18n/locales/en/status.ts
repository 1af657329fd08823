export const status = {
  flaggedCount_one: '{{count}} flagged',
  flaggedCount_other: '{{count}} flagged',
  roomCheck: {
    pending: 'Pending',
    comparing: 'Comparing',
    passed: 'Passed',
    flagged: 'Flagged',
    accepted: 'Accepted',
    retake_requested: 'Retake',
    error: 'Not compared',
  },
  inspection: {
    in_progress: 'In progress',
    waiting_to_upload: 'Waiting to upload',
    submitted: 'Submitted',
    needs_retake: 'Needs retake',
    approved: 'Approved',
  },
  turnover: { in_progress: 'In progress', needs_review: 'Needs review', retake: 'Retake', ready: 'Ready' },
} as const;
