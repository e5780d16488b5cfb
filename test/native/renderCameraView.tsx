import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { cameraService } from '@app/modules/native/camera/cameraService';

import { completeCameraStart } from './fakeCameraHardware';

const VIEW_SIZE = { width: 360, height: 300 };
/** Centered horizontally. Its center is 20 points above the view's. */
const SCAN_FRAME = { x: 60, y: 80, width: 240, height: 100 };

export async function renderCameraView(initialProps = {}) {
  const onFrame = jest.fn();
  const onStatusChange = jest.fn();
  let props = {
    isActive: true,
    isTorchOn: false,
    zoomFactor: 1,
    barcodeTypes: ['code-128'],
    scanFrame: SCAN_FRAME,
    onFrame,
    onStatusChange,
    ...initialProps,
  };
  render(<cameraService.CameraView {...props} />);
  await act(async () => {});

  return {
    onFrame,
    onStatusChange,
    getStatus: () => onStatusChange.mock.lastCall[0],
    getBarcodes: () => onFrame.mock.lastCall[0].barcodes,
    async setProps(changes) {
      props = { ...props, ...changes };
      await act(async () =>
        screen.rerender(<cameraService.CameraView {...props} />),
      );
    },
  };
}

export async function renderRunningCameraView(initialProps = {}) {
  const view = await renderCameraView(initialProps);
  fireEvent(screen.getByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: VIEW_SIZE },
  });
  await act(async () => completeCameraStart());
  return view;
}
