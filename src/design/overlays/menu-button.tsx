import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/icon-button';
import { ActionMenu, type MenuAction } from './action-menu';

interface MenuButtonProps {
  title: string;
  actions: readonly MenuAction[];
  /** Distinguishes several menu buttons on one screen. */
  accessibilityLabel?: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
}

export function MenuButton({ title, actions, accessibilityLabel, variant }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={accessibilityLabel ?? t('design.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} actions={actions} />
    </>
  );
}
