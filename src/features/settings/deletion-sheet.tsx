import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, IconTile, ListRow, RowGroup, Sheet } from '@/design';
import { getErrorMessage, useApiMutation, type Schemas } from '@/lib/api';
import { saveSessionUser, useCurrentUser } from '@/lib/session';
import { useServices } from '@/services';
import { SuccessorField } from './successor-field';

const EFFECTS = [
  { name: 'account', icon: UserX },
  { name: 'notice', icon: Mail },
  { name: 'photos', icon: Images },
] as const;

export function DeletionSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { isLastAdministrator } = useCurrentUser();
  const [successor, setSuccessor] = useState<Schemas['Person']>();
  const requestMutation = useApiMutation('requestDataDeletion', {
    async onSuccess(user) {
      onClose();
      await saveSessionUser(services, user);
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('settings.deletion.title')}
      footer={
        <Button
          label={t('settings.deletion.confirm')}
          variant="criticalSolid"
          isLoading={requestMutation.isPending}
          onPress={() => requestMutation.mutate({ body: { successorId: successor?.id } })}
        />
      }
    >
      {requestMutation.isError && <Callout tone="critical" message={getErrorMessage(requestMutation.error)} />}
      {isLastAdministrator && <SuccessorField successor={successor} onChange={setSuccessor} />}
      <RowGroup>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`settings.deletion.effects.${name}.title`)}
            detail={t(`settings.deletion.effects.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
