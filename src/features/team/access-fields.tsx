import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, SelectField, Stack, Text, ToggleRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';
import { ProfileCard } from './profile-card';
import type { AccessDraft } from './use-access-draft';

export function AccessFields({ user, draft }: { user: Schemas['User']; draft: AccessDraft }): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsReadOnly() || !user.actions.canChangeAccess;
  const roleOptions = useMemo(() => {
    const roles: Schemas['UserRole'][] = user.role === 'admin' ? ['admin'] : ['manager', 'reporter'];
    return roles.map((value) => ({ value, label: t(`common.roles.${value}`) }));
  }, [t, user.role]);

  return (
    <>
      <ProfileCard user={user} badges={!user.active && <Badge label={t('team.deactivated')} tone="neutral" />}>
        <Stack gap="sm">
          <SelectField
            label={t('team.access.role')}
            options={roleOptions}
            value={draft.role}
            onChange={draft.setRole}
            disabled={isDisabled}
          />
          <Text variant="caption" color="muted">
            {t(`team.access.roleDescriptions.${draft.role}`)}
          </Text>
        </Stack>
      </ProfileCard>
      <Card variant="rows" role="radiogroup">
        <ToggleRow
          control="radio"
          title={t('team.scope.all')}
          detail={t('team.access.allDescription')}
          value={draft.scopeAll}
          onChange={() => draft.setScopeAll(true)}
          disabled={isDisabled}
        />
        <ToggleRow
          control="radio"
          title={t('team.scope.chosen')}
          detail={t('team.access.chosenDescription')}
          value={!draft.scopeAll}
          onChange={() => draft.setScopeAll(false)}
          disabled={isDisabled}
        />
      </Card>
    </>
  );
}
