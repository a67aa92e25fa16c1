import type { ReactNode } from 'react';

interface Props {
  label: string;
  hint: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, hint, checked, onChange }: Props) {
  return (
    <label className="checkbox">
      <input type="checkbox" checked={checked} onChange={(event) => onChange(event.target.checked)} />
      <span className="stack tight">
        <strong>{label}</strong>
        <span className="second small">{hint}</span>
      </span>
    </label>
  );
}
