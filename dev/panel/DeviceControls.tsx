import type { ReactElement } from 'react';

import type { PreviewDevice } from '../phone/PreviewDevice';
import { useObservableValue } from '../services/ObservableValue';
import { Icon } from './Icon';
import { Switch } from './Switch';

const SWITCHES = [
  { setting: 'isWebcamOn', label: 'Use my webcam' },
  { setting: 'isCameraDenied', label: 'Deny camera permission' },
  { setting: 'areWritesFailing', label: 'Fail storage writes' },
] as const;

interface DeviceControlsProps {
  device: PreviewDevice;
  onErase(): void;
  onRestart(): void;
}

export function DeviceControls({
  device,
  onErase,
  onRestart,
}: DeviceControlsProps): ReactElement {
  const settings = useObservableValue(device.settings);
  return (
    <section aria-label="Device" className="card device-controls">
      <div className="row">
        {SWITCHES.map(({ label, setting }) => (
          <Switch
            key={setting}
            isOn={settings[setting]}
            label={label}
            onChange={isOn => device.updateSettings({ [setting]: isOn })}
          />
        ))}
      </div>
      <div className="row">
        <button type="button" onClick={onRestart}>
          <Icon name="restart" />
          Restart the app
        </button>
        <button className="destructive" type="button" onClick={onErase}>
          <Icon name="delete-outline" />
          Erase its data
        </button>
      </div>
    </section>
  );
}
