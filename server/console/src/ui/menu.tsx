import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { DropdownMenu } from 'radix-ui';
import { useRef, type ReactElement } from 'react';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onSelect(): void;
}

interface MenuProps {
  items: MenuItem[];
  align: 'start' | 'end';
  /** The button that opens the menu. */
  children: ReactElement;
}

export function Menu({ items, align, children }: MenuProps): ReactElement {
  const selectedItemRef = useRef<MenuItem>(undefined);

  // An item runs once the menu has closed, so that a dialog that it opens returns the focus to the menu's button.
  function runSelectedItem(): void {
    selectedItemRef.current?.onSelect();
    selectedItemRef.current = undefined;
  }

  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{children}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align={align}
          sideOffset={6}
          collisionPadding={8}
          onCloseAutoFocus={runSelectedItem}
          className="z-30 min-w-56 rounded-r3 border border-divider bg-floating p-1.5 shadow-high outline-none motion-safe:animate-zoom-in"
        >
          {items.map((item) => (
            <DropdownMenu.Item
              key={item.label}
              onSelect={() => (selectedItemRef.current = item)}
              className={clsx(
                'flex h-9 cursor-pointer items-center gap-2.5 rounded-r2 px-2.5 outline-hidden data-highlighted:bg-fill-pressed pointer-coarse:h-11',
                item.isDestructive && 'text-critical',
              )}
            >
              <item.icon className="size-4" />
              {item.label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
