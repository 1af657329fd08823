import { Ellipsis, KeyRound, Pencil, UserCheck, UserMinus } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { useCurrentUser } from '../../lib/current-user.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Menu, type MenuItem } from '../../ui/menu.tsx';

export interface UserAction {
  kind: 'edit' | 'resetPassword' | 'toggleActive';
  user: Schemas['User'];
}

interface UserMenuProps {
  user: Schemas['User'];
  onAction(action: UserAction): void;
}

export function UserMenu({ user, onAction }: UserMenuProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === user.id;
  const items: MenuItem[] = [{ label: 'Edit', icon: Pencil, onSelect: () => onAction({ kind: 'edit', user }) }];
  if (user.actions.canResetPassword && user.active) {
    items.push({ label: 'Reset password', icon: KeyRound, onSelect: () => onAction({ kind: 'resetPassword', user }) });
  }
  if (user.actions.canChangeActive && !isCurrentUser) {
    items.push({
      label: user.active ? 'Deactivate' : 'Reactivate',
      icon: user.active ? UserMinus : UserCheck,
      isDestructive: user.active,
      onSelect: () => onAction({ kind: 'toggleActive', user }),
    });
  }

  return (
    <Menu items={items} align="end">
      <IconButton icon={Ellipsis} label={`Actions for ${user.displayName}`} />
    </Menu>
  );
}
