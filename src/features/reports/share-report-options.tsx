import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, Spinner, ToggleRow } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import { useServices } from '@/services';

import { getReportFileName } from './report-file-name';
import { ReportLinks } from './report-links';

/** The report inlines every photo, so it can be several megabytes. */
const REPORT_TIMEOUT_MS = 120_000;

export function ShareReportOptions({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation();
  const { apiClient, sharing } = useServices();
  const isReadOnly = useIsReadOnly();
  const [includeProblemReports, setIncludeProblemReports] = useState(false);
  const path = { inspectionId: inspection.id };

  const pdfMutation = useMutation({
    async mutationFn() {
      const { html } = await apiClient.getReport(
        { path, query: { includeProblemReports: `${includeProblemReports}` } },
        { timeoutMs: REPORT_TIMEOUT_MS },
      );
      await sharing.sharePdf({ html, fileName: getReportFileName(inspection) });
    },
    onError: showErrorToast,
  });
  const linkMutation = useApiMutation('createReportShare', {
    onSuccess: ({ url }) => void sharing.shareText(url).catch(showErrorToast),
    onError: showErrorToast,
  });
  const isBusy = pdfMutation.isPending || linkMutation.isPending;

  return (
    <>
      <RowGroup>
        {inspection.problemReports.length > 0 && (
          <ToggleRow
            control="switch"
            title={t('reports.includeProblemReports')}
            detail={t('reports.includeProblemReportsDetail')}
            value={includeProblemReports}
            onChange={setIncludeProblemReports}
            disabled={isBusy}
          />
        )}
        <ListRow
          title={t('reports.pdf')}
          detail={t('reports.pdfDetail')}
          leading={<IconTile icon={FileText} tone="brand" />}
          trailing={pdfMutation.isPending && <Spinner />}
          disabled={isBusy}
          onPress={pdfMutation.mutate}
        />
        {!isReadOnly && (
          <ListRow
            title={t('reports.link')}
            detail={t('reports.linkDetail')}
            leading={<IconTile icon={Link} tone="info" />}
            trailing={linkMutation.isPending && <Spinner />}
            disabled={isBusy}
            onPress={() => linkMutation.mutate({ path, body: { includeProblemReports } })}
          />
        )}
      </RowGroup>
      <ReportLinks inspection={inspection} createdShare={linkMutation.data} />
    </>
  );
}
