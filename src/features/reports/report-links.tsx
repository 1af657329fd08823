import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Inset, RowGroup, Spinner, Stack, Text } from '@/design';
import { useApiQuery, type ApiResponse, type Schemas } from '@/lib/api';

import { ReportLinkRow } from './report-link-row';

interface ReportLinksProps {
  inspection: Schemas['Inspection'];
  /** The server stores tokens hashed, so only a link that was just created has a known `url`. */
  createdShare: ApiResponse<'createReportShare'> | undefined;
}

export function ReportLinks({ inspection, createdShare }: ReportLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useApiQuery('listReportShares', { path: { inspectionId: inspection.id } });

  if (query.isPending) return <Spinner />;
  if (query.isError) {
    return (
      <Callout
        tone="warning"
        message={t('reports.linksFailed')}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (query.data.items.length === 0) return null;

  return (
    <Stack gap="xs">
      <Text role="heading" variant="detail" weight="bold" color="muted">
        {t('reports.activeLinks')}
      </Text>
      {query.data.items.map((share) => (
        <Fragment key={share.id}>
          <RowGroup>
            <ReportLinkRow share={share} timezone={inspection.listing.timezone} />
          </RowGroup>
          {share.id === createdShare?.id && (
            <Inset>
              <Text selectable variant="caption" color="muted">
                {createdShare.url}
              </Text>
            </Inset>
          )}
        </Fragment>
      ))}
    </Stack>
  );
}
