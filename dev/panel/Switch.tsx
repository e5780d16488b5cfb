import type { ReactElement } from 'react';

interface SwitchProps {
  isOn: boolean;
  label: string;
  onChange(isOn: boolean): void;
}

export function Switch({ isOn, label, onChange }: SwitchProps): ReactElement {
  return (
    <label className="switch">
      <input
        checked={isOn}
        role="switch"
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
