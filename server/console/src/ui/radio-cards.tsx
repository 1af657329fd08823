import { clsx } from 'clsx';
import { RadioGroup } from 'radix-ui';
import { useId, type ReactElement } from 'react';
import { createOptionHandler, type Option } from './option.ts';

interface RadioCardsProps<Value extends string> {
  label: string;
  hint: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  isDisabled?: boolean;
}

export function RadioCards<Value extends string>(props: RadioCardsProps<Value>): ReactElement {
  const { label, hint, options, value, onChange, isDisabled } = props;
  const labelId = useId();
  const hintId = useId();

  return (
    <div className="grid gap-1.5">
      <p id={labelId} className="font-medium">
        {label}
      </p>
      <RadioGroup.Root
        aria-labelledby={labelId}
        aria-describedby={hintId}
        value={value}
        onValueChange={createOptionHandler(options, onChange)}
        disabled={isDisabled}
        className="relative flex gap-2 max-sm:flex-col"
      >
        {options.map((option) => (
          <RadioGroup.Item
            key={option.value}
            value={option.value}
            className={clsx(
              'group flex h-10 items-center gap-2 rounded-r2 border border-field-border px-3 transition-colors sm:flex-1',
              'enabled:hover:bg-fill disabled:opacity-60 aria-checked:border-inverted aria-checked:font-medium pointer-coarse:h-11',
            )}
          >
            <span className="size-4 rounded-full border border-disabled group-aria-checked:border-5 group-aria-checked:border-inverted" />
            {option.label}
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
      <p id={hintId} className="text-t3 text-muted">
        {hint}
      </p>
    </div>
  );
}
