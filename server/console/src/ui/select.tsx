import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { INPUT_CLASSES } from './control-classes.ts';
import { createOptionHandler, type Option } from './option.ts';

interface SelectProps<Value extends string> extends Omit<ComponentProps<'select'>, 'onChange'> {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value extends string>({
  options,
  onChange,
  className,
  ...props
}: SelectProps<Value>): ReactElement {
  const selectOption = createOptionHandler(options, onChange);

  return (
    <div className={clsx('relative', className)}>
      <select
        className={clsx(INPUT_CLASSES, 'appearance-none pr-9')}
        onChange={(event) => selectOption(event.target.value)}
        {...props}
      >
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute inset-y-0 right-3 my-auto size-4 text-muted" />
    </div>
  );
}
