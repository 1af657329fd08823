import type { Schemas } from '../../api/types.ts';
import type { Option } from '../../ui/option.ts';
import type { Tone } from '../../ui/tones.ts';

type Status = Schemas['InspectionSummary']['status'];

export const INSPECTION_STATUSES: Record<Status, Option<Status> & { tone: Tone }> = {
  in_progress: { value: 'in_progress', label: 'In progress', tone: 'info' },
  submitted: { value: 'submitted', label: 'Submitted', tone: 'info' },
  needs_retake: { value: 'needs_retake', label: 'Needs retake', tone: 'warning' },
  approved: { value: 'approved', label: 'Approved', tone: 'positive' },
};
