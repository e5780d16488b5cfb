import { AppState } from 'react-native';
import { act } from '@testing-library/react-native';

import {
  completeCameraStart,
  hardware,
  resetHardware,
} from '../../../../test/native/fakeCameraHardware';
import {
  renderCameraView,
  renderRunningCameraView,
} from '../../../../test/native/renderCameraView';

jest.mock(
  'react-native-nitro-modules',
  () =>
    jest.requireActual('../../../../test/native/fakeCameraHardware')
      .nitroModules,
);

beforeEach(resetHardware);

describe('status', () => {
  test('is starting until the camera has opened', async () => {
    const view = await renderCameraView();
    expect(view.onStatusChange.mock.calls).toEqual([[{ state: 'starting' }]]);
  });

  test.each([true, false])(
    'is ready with hasTorch %s once the camera has opened',
    async hasTorch => {
      hardware.device.hasTorch = hasTorch;
      const view = await renderRunningCameraView();
      expect(view.getStatus()).toEqual({ state: 'ready', hasTorch });
    },
  );

  test('is starting while inactive', async () => {
    const view = await renderRunningCameraView();
    await view.setProps({ isActive: false });
    expect(view.getStatus()).toEqual({ state: 'starting' });
  });

  test('is absent without a back camera', async () => {
    hardware.device = undefined;
    const view = await renderCameraView();
    expect(view.getStatus()).toEqual({ state: 'absent' });
  });

  test('is failed when the devices cannot be listed', async () => {
    hardware.deviceError = new Error('CameraX initialization failed.');
    const view = await renderCameraView();
    expect(view.getStatus()).toEqual({ state: 'failed' });
  });

  test('stays failed when a stop follows a session error', async () => {
    const view = await renderRunningCameraView();
    act(() => hardware.listeners.error(new Error('Fatal camera error.')));
    act(() => hardware.listeners.stopped());
    expect(view.getStatus()).toEqual({ state: 'failed' });
  });

  test('is ready again when the camera restarts after an error', async () => {
    const view = await renderRunningCameraView();
    act(() => hardware.listeners.error(new Error('Fatal camera error.')));
    await act(async () => completeCameraStart());
    expect(view.getStatus().state).toBe('ready');
  });
});

describe('permission', () => {
  beforeEach(() => {
    hardware.permissionStatus = 'not-determined';
  });

  function answerRequest(permissionStatus) {
    return act(async () => hardware.settlePermissionRequest(permissionStatus));
  }

  test('an unanswered request is not reported as denied', async () => {
    const view = await renderCameraView();
    expect(view.getStatus()).toEqual({ state: 'starting' });
  });

  test('a granted request configures the camera', async () => {
    await renderCameraView();
    expect(hardware.configurationCount).toBe(0);
    await answerRequest('authorized');
    expect(hardware.configurationCount).toBe(1);
  });

  test('a refusal that leaves the status not-determined is denied', async () => {
    const view = await renderCameraView();
    await answerRequest('not-determined');
    expect(view.getStatus()).toEqual({ state: 'denied' });
  });

  test('the request is not repeated when its dialog deactivates the camera', async () => {
    const view = await renderCameraView();
    await view.setProps({ isActive: false });
    await answerRequest('not-determined');
    await view.setProps({ isActive: true });
    expect(hardware.permissionRequestCount).toBe(1);
  });

  test('an inactive camera makes no request', async () => {
    await renderCameraView({ isActive: false });
    expect(hardware.permissionRequestCount).toBe(0);
  });

  test('an absent camera makes no request', async () => {
    hardware.device = undefined;
    await renderCameraView();
    expect(hardware.permissionRequestCount).toBe(0);
  });

  test.each(['denied', 'restricted'])(
    'the status %s is denied',
    async permissionStatus => {
      hardware.permissionStatus = permissionStatus;
      const view = await renderCameraView();
      expect(view.getStatus()).toEqual({ state: 'denied' });
    },
  );

  test('a grant in the system settings configures the camera on return', async () => {
    hardware.permissionStatus = 'denied';
    await renderCameraView();
    hardware.permissionStatus = 'authorized';
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    await act(async () => handleAppStateChange('active'));
    expect(hardware.configurationCount).toBe(1);
  });
});

describe('torch and zoom', () => {
  test('values set before the camera starts are applied after it', async () => {
    await renderRunningCameraView({ isTorchOn: true, zoomFactor: 2 });
    expect(hardware).toMatchObject({ torchMode: 'on', zoom: 2 });
  });

  test('changes are applied while the camera runs', async () => {
    const view = await renderRunningCameraView({ isTorchOn: true });
    await view.setProps({ isTorchOn: false, zoomFactor: 2 });
    expect(hardware).toMatchObject({ torchMode: 'off', zoom: 2 });
  });

  test('values are reapplied after a restart', async () => {
    const view = await renderRunningCameraView({
      isTorchOn: true,
      zoomFactor: 2,
    });
    await view.setProps({ isActive: false });
    await view.setProps({ isActive: true });
    await act(async () => completeCameraStart());
    expect(hardware).toMatchObject({ torchMode: 'on', zoom: 2 });
  });

  test('the torch is not set on a device without one', async () => {
    hardware.device.hasTorch = false;
    await renderRunningCameraView({ isTorchOn: true });
    expect(hardware.torchMode).toBe('off');
  });

  test('the zoom is clamped to the maximum', async () => {
    hardware.maxZoom = 1.5;
    await renderRunningCameraView({ zoomFactor: 2 });
    expect(hardware.zoom).toBe(1.5);
  });

  test('a rejected request leaves the camera ready', async () => {
    hardware.controlError = new Error('Cancelled by another request.');
    const view = await renderRunningCameraView({
      isTorchOn: true,
      zoomFactor: 2,
    });
    expect(view.getStatus().state).toBe('ready');
  });
});

describe('session', () => {
  test('an equal array of barcode types does not reconfigure it', async () => {
    const view = await renderRunningCameraView({ barcodeTypes: ['aztec'] });
    await view.setProps({ barcodeTypes: ['aztec'] });
    expect(hardware.configurationCount).toBe(1);
  });

  test('other barcode types replace its output', async () => {
    const view = await renderRunningCameraView({ barcodeTypes: ['aztec'] });
    await view.setProps({ barcodeTypes: ['code-39'] });
    expect(hardware.output.enabledObjectTypes).toEqual(['code-39']);
  });

  test('a frame that arrives after deactivation is dropped', async () => {
    const view = await renderRunningCameraView();
    await view.setProps({ isActive: false });
    hardware.output.onObjectsScanned([{ type: 'code-128', value: 'A1' }]);
    expect(view.onFrame).not.toHaveBeenCalled();
  });
});
