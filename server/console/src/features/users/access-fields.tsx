import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { Schemas } from '../../api/types.ts';
import { useCurrentUser } from '../../lib/current-user.ts';
import { ROLE_LABELS, SCOPE_LABELS } from '../../lib/labels.ts';
import { RadioCards } from '../../ui/radio-cards.tsx';
import { ListingPicker } from './listing-picker.tsx';
import { userFormSchema, type UserFormValues } from './user-form.ts';

const ROLE_OPTIONS = userFormSchema.shape.role.options.map((value) => ({ value, label: ROLE_LABELS[value] }));
const SCOPE_OPTIONS = userFormSchema.shape.scope.options.map((value) => ({ value, label: SCOPE_LABELS[value] }));

const ROLE_HINTS: Record<UserFormValues['role'], string> = {
  reporter: 'Photographs rooms after cleaning and answers retakes.',
  manager: 'Sets up listings, reviews inspections and manages the team.',
  admin: 'Uses this console, and is a Manager of all listings in the app.',
};

const SCOPE_HINTS: Record<UserFormValues['scope'], string> = {
  all_listings: 'Including those added later.',
  chosen_listings: 'They see only the listings that you choose below.',
};

interface AccessFieldsProps {
  control: Control<UserFormValues>;
  user?: Schemas['User'];
}

export function AccessFields({ control, user }: AccessFieldsProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === user?.id;
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;

  return (
    <>
      <RadioCards
        label="Role"
        hint={isCurrentUser ? 'Only another administrator can change your role.' : ROLE_HINTS[role]}
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
        isDisabled={isCurrentUser}
      />
      {role !== 'admin' && (
        <>
          <RadioCards
            label="Access"
            hint={SCOPE_HINTS[scope]}
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
          {scope === 'chosen_listings' && <ListingPicker control={control} user={user} />}
        </>
      )}
    </>
  );
}
