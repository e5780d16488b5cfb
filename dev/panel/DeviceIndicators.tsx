import type { ReactElement } from 'react';

import type { PreviewDevice } from '../phone/PreviewDevice';
import { useObservableValue } from '../services/ObservableValue';
import { Icon } from './Icon';

const HAPTIC_LABELS = {
  success: 'Light vibration',
  problem: 'Heavy vibration',
};

/** Shows the outputs that a browser cannot produce. */
export function DeviceIndicators({
  device,
}: {
  device: PreviewDevice;
}): ReactElement {
  const hapticEvent = useObservableValue(device.lastHapticEvent);
  const isKeptAwake = useObservableValue(device.isKeptAwake);
  return (
    <div className="indicators">
      {/* A new key restarts the animation. */}
      <span key={hapticEvent?.timestampMs} data-haptic={hapticEvent?.kind}>
        <Icon name="vibrate" />
        {hapticEvent ? HAPTIC_LABELS[hapticEvent.kind] : 'No vibration yet'}
      </span>
      <span data-active={isKeptAwake}>
        <Icon name={isKeptAwake ? 'white-balance-sunny' : 'sleep'} />
        {isKeptAwake ? 'Screen stays on' : 'Screen may sleep'}
      </span>
    </div>
  );
}
