import {
  CameraSimulator,
  createBarcode,
} from '../../../test/scanning/CameraSimulator';
import { TAP_SCAN_TIMEOUT_MS } from './thresholds';

let camera;
beforeEach(() => {
  camera = new CameraSimulator(['L1', 'L2']);
  camera.filter.setTapToScan(true);
});

test('records nothing without a request', () => {
  expect(
    camera.showBarcodes(1000, 'L1').showBarcodes(2000, 'U1').recordedCodes,
  ).toEqual([]);
});

test('records one barcode per request', () => {
  camera.requestScan().showBarcodes(500, 'L1').showBarcodes(500, 'L2');
  expect(camera.recordedCodes).toEqual(['L1']);
});

test('records the same label again on a second request', () => {
  camera.requestScan().sendFrame('L1').requestScan().sendFrame('L1');
  expect(camera.recordedCodes).toEqual(['L1', 'L1']);
});

test('does not spend a request on a misread', () => {
  camera.requestScan().sendFrame('L!').sendFrame('L1');
  expect(camera.recordedCodes).toEqual(['L1']);
});

test('records an unlisted code at once when it was confirmed before the request', () => {
  camera.showBarcodes(500, 'U1').requestScan().sendFrame('U1');
  expect(camera.recordedCodes).toEqual(['U1']);
});

test('records the central one of dense labels in alternating frames', () => {
  const barcodes = [createBarcode('L1', 0.9), 'L2'];
  camera
    .alternateBarcodes(500, ...barcodes)
    .requestScan()
    .alternateBarcodes(500, ...barcodes);
  expect(camera.recordedCodes).toEqual(['L2']);
});

test('drops a request after its timeout', () => {
  camera.requestScan().advanceTime(TAP_SCAN_TIMEOUT_MS + 1);
  expect(camera.sendFrame('L1').recordedCodes).toEqual([]);
});

test('drops a request when the camera pauses', () => {
  camera.requestScan().pauseFilter().resumeFilter();
  expect(camera.sendFrame('L1').recordedCodes).toEqual([]);
});

test('does not count a held label again on the switch to continuous scanning', () => {
  camera.requestScan().showBarcodes(2000, 'L1');
  camera.filter.setTapToScan(false);
  expect(camera.showBarcodes(500, 'L1').recordedCodes).toEqual(['L1']);
});

test('shows no hint for a held label', () => {
  expect(camera.requestScan().showBarcodes(500, 'L1').isHeld).toBe(false);
});
