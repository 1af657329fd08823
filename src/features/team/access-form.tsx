import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  IconTile,
  ListRow,
  navigateBack,
  ScreenScrollView,
  showToast,
  useDiscardGuard,
} from '@/design';
import { getErrorMessage, useApiMutation, type Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';
import { AccessFields } from './access-fields';
import { AccessRestriction } from './access-restriction';
import { describeScope } from './describe-scope';
import { ListingPickerSheet } from './listing-picker-sheet';
import { useAccessDraft } from './use-access-draft';

export function AccessForm({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const draft = useAccessDraft(user);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canEdit = !useIsReadOnly() && user.actions.canAssignListings;
  const { allowLeave } = useDiscardGuard(draft.isDirty);
  const saveMutation = useApiMutation('updateUserAccess', { onSuccess: () => showToast(t('team.access.saved')) });

  function leaveScreen(): void {
    allowLeave();
    navigateBack();
  }

  function saveAccess(): void {
    saveMutation.mutate({ path: { userId: user.id }, body: draft.change }, { onSuccess: leaveScreen });
  }

  return (
    <>
      <ScreenScrollView>
        <AccessRestriction user={user} />
        <AccessFields user={user} draft={draft} />
        {!draft.scopeAll && (
          <Card variant="rows">
            <ListRow
              leading={<IconTile icon={ListChecks} tone="brand" />}
              title={t('team.access.chooseListings')}
              detail={describeScope(t, draft)}
              disabled={!canEdit}
              onPress={() => setIsPickerOpen(true)}
            />
          </Card>
        )}
      </ScreenScrollView>
      {canEdit && (
        <ActionBar error={saveMutation.error ? getErrorMessage(saveMutation.error) : undefined}>
          <Button
            label={t('common.save')}
            disabled={!draft.isDirty}
            isLoading={saveMutation.isPending}
            onPress={saveAccess}
          />
        </ActionBar>
      )}
      <ListingPickerSheet userId={user.id} draft={draft} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}
