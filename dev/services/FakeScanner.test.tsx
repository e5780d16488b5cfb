import { act, render, screen } from '@testing-library/react-native';

import { BARCODE_TYPES } from '@app/data/settings';

import { FakeScanner } from './FakeScanner';

function renderCamera(scanner, overrides = {}) {
  const props = {
    barcodeTypes: BARCODE_TYPES,
    isActive: true,
    isTorchOn: false,
    onFrame: jest.fn(),
    onStatusChange: jest.fn(),
    scanFrame: { x: 40, y: 100, width: 300, height: 140 },
    zoomFactor: 1,
    ...overrides,
  };
  render(<scanner.CameraView {...props} />);
  return props;
}

function showLabelsFor100Ms(scanner, labels) {
  act(() => {
    scanner.showLabels(labels, 100);
    jest.advanceTimersByTime(1000);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('emits a frame every 33 ms until the duration ends', () => {
  const scanner = new FakeScanner();
  const { onFrame } = renderCamera(scanner);
  const startMs = performance.now();

  showLabelsFor100Ms(scanner, ['A1']);

  expect(
    onFrame.mock.calls.map(([frame]) => frame.timestampMs - startMs),
  ).toEqual([0, 33, 66, 99]);
});

test('an inactive camera reports starting and emits no frame', () => {
  const scanner = new FakeScanner();
  const { onFrame, onStatusChange } = renderCamera(scanner, {
    isActive: false,
  });

  showLabelsFor100Ms(scanner, ['A1']);

  expect(onStatusChange.mock.calls).toEqual([[{ state: 'starting' }]]);
  expect(onFrame).not.toHaveBeenCalled();
});

test('omits barcodes of a disabled type', () => {
  const scanner = new FakeScanner();
  const { onFrame } = renderCamera(scanner, { barcodeTypes: ['qr-code'] });

  showLabelsFor100Ms(scanner, ['A1', { code: 'B2', symbology: 'qr-code' }]);

  expect(onFrame.mock.lastCall[0].barcodes).toEqual([
    { code: 'B2', symbology: 'qr-code', center: { x: 0.5, y: 0.5 } },
  ]);
});

test('openSettings grants a denied permission', async () => {
  const scanner = new FakeScanner('denied');
  const { onStatusChange } = renderCamera(scanner);

  await act(() => scanner.openSettings());

  expect(onStatusChange.mock.calls.map(([{ state }]) => state)).toEqual([
    'denied',
    'ready',
  ]);
});

test('the drawn label is hidden from text queries', () => {
  const scanner = new FakeScanner();
  renderCamera(scanner);

  act(() => scanner.showLabels(['A1'], 100));

  expect(screen.queryByText('A1')).toBeNull();
  expect(screen.getByText('A1', { includeHiddenElements: true })).toBeTruthy();
});
