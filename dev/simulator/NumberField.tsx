import type { ReactNode } from 'react';

interface Props {
  label: string;
  initialValue: number;
  /** Receives NaN while the field is empty. */
  onChange: (value: number) => void;
}

export function NumberField({ label, initialValue, onChange }: Props): ReactNode {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        defaultValue={initialValue}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
