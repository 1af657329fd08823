import type { ReactElement, ReactNode } from 'react';

interface CheckboxRowProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  children: ReactNode;
}

export function CheckboxRow({ isChecked, onChange, children }: CheckboxRowProps): ReactElement {
  return (
    <label className="flex cursor-pointer items-center gap-2.5 rounded-r2 px-3 py-2 wrap-anywhere hover:bg-fill pointer-coarse:min-h-11">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
        className="size-4 shrink-0 accent-inverted"
      />
      {children}
    </label>
  );
}
