import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow, ToggleRow } from '@/design';
import { useApiMutation, type Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';
import { showErrorToast } from '@/lib/ui/show-error-toast';

interface ListingReporterRowProps {
  listingId: string;
  reporter: Schemas['ListingUser'];
}

export function ListingReporterRow({ listingId, reporter }: ListingReporterRowProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isReadOnly = useIsReadOnly();
  const saveMutation = useApiMutation('updateUserAccess', {
    // Awaiting the new list keeps the mutation pending, so the switch does not return to its old position meanwhile.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['listListingUsers'] }),
    onError: showErrorToast,
  });
  const rowProps = { leading: <Avatar name={reporter.displayName} size={44} />, title: reporter.displayName };

  function saveAccess(hasAccess: boolean): void {
    if (!saveMutation.isPending) {
      const body = hasAccess ? { addListingIds: [listingId] } : { removeListingIds: [listingId] };
      saveMutation.mutate({ path: { userId: reporter.id }, body });
    }
  }

  if (reporter.scopeAll) {
    return <ListRow {...rowProps} badge={<Badge label={t('team.scope.all')} tone="neutral" />} />;
  }

  return (
    <ToggleRow
      {...rowProps}
      control="switch"
      detail={reporter.email}
      value={saveMutation.isPending ? saveMutation.variables.body.addListingIds !== undefined : reporter.hasAccess}
      disabled={isReadOnly || !reporter.canChangeAccess}
      onChange={saveAccess}
    />
  );
}
