export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Adapts a handler of typed values to a control that reports strings. A string that is no option's value is ignored. */
export function createOptionHandler<Value extends string>(
  options: Option<Value>[],
  onChange: (value: Value) => void,
): (text: string) => void {
  return (text) => {
    const option = options.find(({ value }) => value === text);
    if (option) onChange(option.value);
  };
}
