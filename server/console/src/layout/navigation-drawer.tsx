import { Menu, X } from 'lucide-react';
import { Dialog } from 'radix-ui';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../ui/icon-button.tsx';
import { Sidebar } from './sidebar.tsx';

export function NavigationDrawer(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger asChild>
        <IconButton icon={Menu} label="Open navigation" className="md:hidden" />
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-20 bg-scrim motion-safe:animate-fade-in" />
        <Dialog.Content
          aria-describedby={undefined}
          className="fixed inset-y-0 left-0 z-20 w-64 shadow-high outline-none motion-safe:animate-slide-in"
        >
          <Dialog.Title className="sr-only">Navigation</Dialog.Title>
          <div className="absolute top-2 left-full ml-2 rounded-r2 bg-floating">
            <Dialog.Close asChild>
              <IconButton icon={X} label="Close navigation" />
            </Dialog.Close>
          </div>
          <Sidebar onNavigate={() => setIsOpen(false)} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
