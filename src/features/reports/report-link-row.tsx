import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, ListRow, showToast } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { showErrorToast } from '@/lib/ui/show-error-toast';

interface ReportLinkRowProps {
  share: Schemas['ReportShare'];
  timezone: string;
}

export function ReportLinkRow({ share, timezone }: ReportLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const revokeMutation = useApiMutation('revokeReportShare', {
    onSuccess: () => showToast(t('reports.revoked')),
    onError: showErrorToast,
  });
  const expiry = t('reports.expires', {
    day: format.formatDayInSentence(share.expiresAt, timezone),
    time: format.formatTime(share.expiresAt, timezone),
  });

  async function revokeLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reports.revokeTitle'),
      message: t('reports.revokeMessage'),
      confirmLabel: t('reports.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate({ path: { reportShareId: share.id } });
  }

  return (
    <ListRow
      title={expiry}
      detail={t(share.includeProblemReports ? 'reports.createdByWithProblemReports' : 'reports.createdBy', {
        name: format.formatPersonName(share.createdBy),
      })}
      badge={
        <Button
          size="small"
          variant="critical"
          label={t('reports.revoke')}
          accessibilityLabel={t('reports.revokeLabel', { expiry })}
          isLoading={revokeMutation.isPending}
          onPress={() => void revokeLink()}
        />
      }
    />
  );
}
