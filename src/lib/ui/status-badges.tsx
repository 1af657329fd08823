import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconComponent, type Tone } from '@/design';
import type { Schemas } from '@/lib/api';

interface StatusStyle {
  labelKey: Extract<ParseKeys, `status.${string}`>;
  tone: Tone;
  icon?: IconComponent;
}

function createStatusBadge<Status extends string>(
  styles: Record<Status, StatusStyle>,
): ComponentType<{ status: Status }> {
  return function StatusBadge({ status }): ReactElement {
    const { t } = useTranslation();
    const { labelKey, tone, icon }: StatusStyle = styles[status];

    return <Badge label={t(labelKey)} tone={tone} icon={icon} />;
  };
}

export const RoomCheckBadge = createStatusBadge<Schemas['RoomCheck']['status']>({
  pending: { labelKey: 'status.roomCheck.pending', tone: 'neutral' },
  comparing: { labelKey: 'status.roomCheck.comparing', tone: 'info', icon: LoaderCircle },
  passed: { labelKey: 'status.roomCheck.passed', tone: 'positive', icon: Check },
  flagged: { labelKey: 'status.roomCheck.flagged', tone: 'critical', icon: Flag },
  accepted: { labelKey: 'status.roomCheck.accepted', tone: 'positive', icon: Check },
  retake_requested: { labelKey: 'status.roomCheck.retake_requested', tone: 'warning', icon: RotateCcw },
  error: { labelKey: 'status.roomCheck.error', tone: 'warning', icon: TriangleAlert },
});

export const InspectionBadge = createStatusBadge<Schemas['InspectionSummary']['status'] | 'waiting_to_upload'>({
  in_progress: { labelKey: 'status.inspection.in_progress', tone: 'info' },
  waiting_to_upload: { labelKey: 'status.inspection.waiting_to_upload', tone: 'info', icon: CloudUpload },
  submitted: { labelKey: 'status.inspection.submitted', tone: 'info' },
  needs_retake: { labelKey: 'status.inspection.needs_retake', tone: 'warning' },
  approved: { labelKey: 'status.inspection.approved', tone: 'positive' },
});

export const TurnoverBadge = createStatusBadge<Schemas['TurnoverStatus']>({
  in_progress: { labelKey: 'status.turnover.in_progress', tone: 'info' },
  needs_review: { labelKey: 'status.turnover.needs_review', tone: 'brand' },
  retake: { labelKey: 'status.turnover.retake', tone: 'warning', icon: RotateCcw },
  ready: { labelKey: 'status.turnover.ready', tone: 'positive', icon: Check },
});
