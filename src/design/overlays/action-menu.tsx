import { useRef, type ReactElement } from 'react';

import type { IconComponent } from '../content/icon';
import { IconTile } from '../content/icon-tile';
import { ListRow } from '../layout/list-row';
import { RowGroup } from '../layout/row-group';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  /** Called after the menu has closed, so it can open another modal. */
  onPress: () => void;
  detail?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ isOpen, onClose, title, actions }: ActionMenuProps): ReactElement {
  const selectedAction = useRef<MenuAction>(null);

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    onClose();
  }

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={runSelectedAction} title={title}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            detail={action.detail}
            leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'critical' : 'neutral'} />}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
