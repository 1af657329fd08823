import { clsx } from 'clsx';
import { ToggleGroup } from 'radix-ui';
import type { ReactElement } from 'react';
import { createOptionHandler, type Option } from './option.ts';

interface FilterChipsProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ToggleGroup.Root
      type="single"
      aria-label={label}
      value={value ?? ''}
      onValueChange={createOptionHandler(options, onChange)}
      className="-m-1 flex gap-2 overflow-x-auto p-1 [scrollbar-width:none]"
    >
      {options.map((option) => (
        <ToggleGroup.Item
          key={option.value}
          value={option.value}
          className={clsx(
            'h-8 shrink-0 rounded-full border px-3 text-t3 font-medium transition-colors pointer-coarse:h-11',
            option.value === value
              ? 'border-inverted bg-inverted text-on-inverted'
              : 'border-field-border text-muted hover:bg-fill',
          )}
        >
          {option.label}
        </ToggleGroup.Item>
      ))}
    </ToggleGroup.Root>
  );
}
