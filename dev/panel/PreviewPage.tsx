import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { flushSync } from 'react-dom';

import iconUrl from '../../assets/icon/icon.svg';
import type { DeviceSettings, PreviewDevice } from '../phone/PreviewDevice';
import { DEFAULT_SAMPLE } from '../samples/samples';
import { clearBrowserStorage } from '../services/browserStorage';
import { DeviceControls } from './DeviceControls';
import { DeviceIndicators } from './DeviceIndicators';
import { Steps } from './Steps';

/** The height of the phone with its bezel and the page margins. */
const UNSCALED_PAGE_HEIGHT = 904;
const MIN_PHONE_SCALE = 0.6;
const INITIAL_SETTINGS: Partial<DeviceSettings> = {
  isWebcamOn: false,
  sampleFile: DEFAULT_SAMPLE.file,
};

/** The app in a phone-sized iframe, beside the panel that controls its device. */
export function PreviewPage(): ReactElement {
  const [device, setDevice] = useState<PreviewDevice>();
  const [isRunning, setIsRunning] = useState(true);
  const { height } = useWindowDimensions();
  const scale = Math.max(
    MIN_PHONE_SCALE,
    Math.min(1, height / UNSCALED_PAGE_HEIGHT),
  );

  function connectDevice(iframe: HTMLIFrameElement): void {
    const loadedDevice = iframe.contentWindow?.previewDevice;
    if (loadedDevice) {
      loadedDevice.updateSettings(
        device?.settings.getValue() ?? INITIAL_SETTINGS,
      );
      setDevice(loadedDevice);
    }
  }

  // Removing the iframe ends the app as abruptly as a force-close does.
  async function restartApp(
    runWhileStopped?: () => Promise<void>,
  ): Promise<void> {
    flushSync(() => setIsRunning(false));
    await runWhileStopped?.();
    setIsRunning(true);
  }

  return (
    <main className="page">
      <div
        className="phone-slot"
        style={{
          width: `calc(var(--phone-width) * ${scale})`,
          height: `calc(var(--phone-height) * ${scale})`,
        }}
      >
        <div className="phone" style={{ scale }}>
          {isRunning && (
            <iframe
              src="phone.html"
              title="Phone"
              onLoad={event => connectDevice(event.currentTarget)}
            />
          )}
        </div>
      </div>
      <div className="panel">
        <header>
          <img alt="" src={iconUrl} />
          <div>
            <h1>Tallydock preview</h1>
            <p>The real app on a simulated phone.</p>
          </div>
          {device && <DeviceIndicators device={device} />}
        </header>
        {device && (
          <>
            <Steps device={device} />
            <DeviceControls
              device={device}
              onErase={() => restartApp(clearBrowserStorage)}
              onRestart={() => restartApp()}
            />
          </>
        )}
      </div>
    </main>
  );
}
