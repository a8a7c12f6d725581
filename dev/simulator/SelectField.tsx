import type { ReactNode } from 'react';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ label, value, options, onChange }: Props<Value>): ReactNode {
  function selectOption(optionIndex: number): void {
    const option = options[optionIndex];
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <label>
      {label}
      <select
        value={options.find((option) => option.value === value)?.label}
        onChange={(event) => selectOption(event.target.selectedIndex)}
      >
        {options.map((option) => (
          <option key={option.label}>{option.label}</option>
        ))}
      </select>
    </label>
  );
}
