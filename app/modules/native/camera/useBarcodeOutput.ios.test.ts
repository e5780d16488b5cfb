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

beforeEach(resetHardware);

function createScannedCode(fields = {}) {
  return {
    type: 'code-128',
    value: 'A1',
    boundsInView: { x: 130, y: 110, width: 100, height: 40 },
    ...fields,
  };
}

async function scanObjects(objects) {
  const view = await renderRunningCameraView();
  hardware.output.onObjectsScanned(objects);
  return view.getBarcodes();
}

test('barcode types are expanded to AVFoundation types', async () => {
  await renderRunningCameraView({
    barcodeTypes: ['ean-upc', 'itf', 'qr-code', 'pdf-417'],
  });
  expect(hardware.output.enabledObjectTypes).toEqual([
    'ean-13',
    'ean-8',
    'upc-e',
    'interleaved-2-of-5',
    'itf-14',
    'qr',
    'pdf-417',
  ]);
});

test.each([
  ['qr', 'qr-code'],
  ['itf-14', 'itf'],
  ['interleaved-2-of-5', 'itf'],
  ['ean-13', 'ean-13'],
])('the type %s is reported as %s', async (type, symbology) => {
  const [barcode] = await scanObjects([createScannedCode({ type })]);
  expect(barcode.symbology).toBe(symbology);
});

test('a code in the middle of the scan frame has the center 0.5, 0.5', async () => {
  expect(await scanObjects([createScannedCode()])).toEqual([
    { code: 'A1', symbology: 'code-128', center: { x: 0.5, y: 0.5 } },
  ]);
});

test('a linear code whose bounds have no height keeps its center', async () => {
  const boundsInView = { x: 10, y: 230, width: 100, height: 0 };
  const [barcode] = await scanObjects([createScannedCode({ boundsInView })]);
  expect(barcode.center).toEqual({ x: 0, y: 1.5 });
});

test('a code is reported without a center while the preview is not ready', async () => {
  hardware.isPreviewReady = false;
  expect(await scanObjects([createScannedCode()])).toEqual([
    { code: 'A1', symbology: 'code-128', center: null },
  ]);
});

test('a code is reported without a center when its bounds are still normalized', async () => {
  const boundsInView = { x: 0.4, y: 0.3, width: 0.2, height: 0.4 };
  const [barcode] = await scanObjects([createScannedCode({ boundsInView })]);
  expect(barcode.center).toBeNull();
});

test('objects without a value are skipped', async () => {
  expect(
    await scanObjects([
      createScannedCode({ value: undefined }),
      { type: 'face' },
    ]),
  ).toEqual([]);
});
