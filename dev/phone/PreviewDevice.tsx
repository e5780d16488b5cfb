import type { ReactElement } from 'react';

import type { CameraViewProps } from '@app/modules/camera';
import type { Services } from '@app/modules/services';

import { createBrowserFiles } from '../services/browserFiles';
import { createBrowserSound } from '../services/browserSound';
import { createBrowserStorage } from '../services/browserStorage';
import { FakeScanner } from '../services/FakeScanner';
import {
  ObservableValue,
  useObservableValue,
} from '../services/ObservableValue';
import { WebcamView } from '../services/WebcamView';

declare global {
  interface Window {
    /** Set by phone.html, for the panel around it. */
    previewDevice?: PreviewDevice;
  }
}

export interface DeviceSettings {
  isWebcamOn: boolean;
  isCameraDenied: boolean;
  areWritesFailing: boolean;
  /** The file that the next checklist import picks. `null` opens the upload dialog. */
  sampleFile: File | null;
}

interface HapticEvent {
  kind: 'success' | 'problem';
  timestampMs: number;
}

const deniedScanner = new FakeScanner('denied');

/** The preview's stand-in for a phone: the app's services and the state that the panel controls. */
export class PreviewDevice {
  /** The initial values apply when phone.html is opened without the panel. */
  readonly settings = new ObservableValue<DeviceSettings>({
    isWebcamOn: true,
    isCameraDenied: false,
    areWritesFailing: false,
    sampleFile: null,
  });
  readonly scanner = new FakeScanner();
  readonly lastHapticEvent = new ObservableValue<HapticEvent | null>(null);
  readonly isKeptAwake = new ObservableValue(false);

  readonly services: Services = {
    camera: {
      CameraView: props => <SelectedCameraView {...props} device={this} />,
      openSettings: async () => this.updateSettings({ isCameraDenied: false }),
    },
    files: createBrowserFiles(() => this.settings.getValue().sampleFile),
    haptics: {
      playSuccessFeedback: () => this.recordHapticEvent('success'),
      playProblemFeedback: () => this.recordHapticEvent('problem'),
    },
    keepAwake: {
      setKeepAwake: isEnabled => this.isKeptAwake.setValue(isEnabled),
    },
    sound: createBrowserSound(),
    storage: createBrowserStorage(
      () => this.settings.getValue().areWritesFailing,
    ),
  };

  updateSettings(changes: Partial<DeviceSettings>): void {
    this.settings.setValue({ ...this.settings.getValue(), ...changes });
  }

  private recordHapticEvent(kind: HapticEvent['kind']): void {
    this.lastHapticEvent.setValue({ kind, timestampMs: performance.now() });
  }
}

function SelectedCameraView({
  device,
  ...props
}: CameraViewProps & { device: PreviewDevice }): ReactElement {
  const { isCameraDenied, isWebcamOn } = useObservableValue(device.settings);
  if (isCameraDenied) {
    return <deniedScanner.CameraView {...props} />;
  }
  return isWebcamOn ? (
    <WebcamView {...props} />
  ) : (
    <device.scanner.CameraView {...props} />
  );
}
