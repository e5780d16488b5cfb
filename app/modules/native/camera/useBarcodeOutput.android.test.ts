import { act } from '@testing-library/react-native';

import {
  hardware,
  resetHardware,
} from '../../../../test/native/fakeCameraHardware';
import { renderRunningCameraView } from '../../../../test/native/renderCameraView';

jest.mock(
  'react-native-nitro-modules',
  () =>
    jest.requireActual('../../../../test/native/fakeCameraHardware')
      .nitroModules,
);
jest.mock('./useBarcodeOutput', () =>
  jest.requireActual('./useBarcodeOutput.android'),
);

beforeEach(resetHardware);

// The upright image is 960 × 1280 pixels. It covers the 360 × 300 view at a
// scale of 0.375, so 90 points are cropped at the top and at the bottom.
function createBarcode(fields = {}) {
  return {
    format: 'code-128',
    rawValue: 'A1',
    boundingBox: { left: 380, right: 580, top: 600, bottom: 680 },
    ...fields,
  };
}

async function scanBarcodes(barcodes) {
  const view = await renderRunningCameraView();
  hardware.output.onBarcodeScanned(barcodes);
  return view.getBarcodes();
}

function failFrames(frameCount) {
  for (let index = 0; index < frameCount; index += 1) {
    act(() => hardware.output.onError(new Error('Image is already closed.')));
  }
}

test('barcode types are expanded to ML Kit formats', async () => {
  await renderRunningCameraView({ barcodeTypes: ['ean-upc', 'qr-code'] });
  expect(hardware.output.barcodeFormats).toEqual([
    'ean-13',
    'ean-8',
    'upc-a',
    'upc-e',
    'qr-code',
  ]);
});

test('a code in the middle of the image lies below the middle of a raised scan frame', async () => {
  expect(await scanBarcodes([createBarcode()])).toEqual([
    { code: 'A1', symbology: 'code-128', center: { x: 0.5, y: 0.7 } },
  ]);
});

test('a code in the cropped part of the image lies outside the scan frame', async () => {
  const boundingBox = { left: 60, right: 260, top: 40, bottom: 120 };
  const [barcode] = await scanBarcodes([createBarcode({ boundingBox })]);
  expect(barcode.center).toEqual({ x: 0, y: -1.4 });
});

test.each([
  ['all zero', { left: 0, right: 0, top: 0, bottom: 0 }],
  ['outside the image', { left: 1100, right: 1200, top: 400, bottom: 500 }],
])(
  'a code whose bounds are %s is reported without a center',
  async (_description, boundingBox) => {
    expect(await scanBarcodes([createBarcode({ boundingBox })])).toEqual([
      { code: 'A1', symbology: 'code-128', center: null },
    ]);
  },
);

test('a code is reported without a center while the resolution is unknown', async () => {
  const view = await renderRunningCameraView();
  hardware.output.currentResolution = undefined;
  hardware.output.onBarcodeScanned([createBarcode()]);
  expect(view.getBarcodes()).toEqual([
    { code: 'A1', symbology: 'code-128', center: null },
  ]);
});

test('GS1 prefixes and separators reach the app unchanged', async () => {
  const rawValue = ']C110LOT\u001d21A1';
  const [barcode] = await scanBarcodes([
    createBarcode({ rawValue, displayValue: '10LOT21A1' }),
  ]);
  expect(barcode.code).toBe(rawValue);
});

test('rawBytes is decoded as ISO 8859-1 when rawValue is undefined', async () => {
  const rawBytes = Uint8Array.of(0x4d, 0xdc, 0x31).buffer;
  const [barcode] = await scanBarcodes([
    createBarcode({ rawValue: undefined, rawBytes }),
  ]);
  expect(barcode.code).toBe('MÜ1');
});

test('a barcode with neither rawValue nor rawBytes is skipped', async () => {
  expect(await scanBarcodes([createBarcode({ rawValue: undefined })])).toEqual(
    [],
  );
});

test('an empty frame is reported with a timestamp', async () => {
  const view = await renderRunningCameraView();
  hardware.output.onBarcodeScanned([]);
  expect(view.onFrame).toHaveBeenCalledWith({
    timestampMs: expect.any(Number),
    barcodes: [],
  });
});

test('errors between successful frames leave the camera ready', async () => {
  const view = await renderRunningCameraView();
  failFrames(29);
  hardware.output.onBarcodeScanned([]);
  failFrames(29);
  expect(view.getStatus().state).toBe('ready');
});

test('30 consecutive errors fail the camera', async () => {
  const view = await renderRunningCameraView();
  failFrames(30);
  expect(view.getStatus()).toEqual({ state: 'failed' });
});
