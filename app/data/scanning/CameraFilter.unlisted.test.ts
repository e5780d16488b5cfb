import {
  CameraSimulator,
  createBarcode,
} from '../../../test/scanning/CameraSimulator';

const MODEL = createBarcode('MODEL-7', 0.1);
const MAC = createBarcode('A4:5E:60:01', 0.8);

let camera;
beforeEach(() => {
  camera = new CameraSimulator(['L1', 'L2']);
});

describe('confirmation', () => {
  test('does not record an unlisted code before 300 ms', () => {
    expect(camera.showBarcodes(300, 'U1').recordedCodes).toEqual([]);
  });

  test('records an unlisted code at 300 ms', () => {
    expect(camera.showBarcodes(325, 'U1').recordedCodes).toEqual(['U1']);
  });

  test('counts an unlisted label held in view once', () => {
    expect(camera.showBarcodes(5000, 'U1').recordedCodes).toEqual(['U1']);
  });

  test('discards a single-frame misread', () => {
    expect(
      camera.sendFrame('L!').showBarcodes(500, 'L1').recordedCodes,
    ).toEqual(['L1']);
  });

  test('discards two isolated, equal misreads', () => {
    camera.sendFrame('L!').advanceTime(500).sendFrame('L!');
    expect(camera.recordedCodes).toEqual([]);
  });

  test('confirms an unlisted code on a camera with two frames per second', () => {
    camera
      .sendFrame('U1')
      .advanceTime(475)
      .sendFrame('U1')
      .advanceTime(475)
      .sendFrame('U1');
    expect(camera.recordedCodes).toEqual(['U1']);
  });
});

describe.each(['showBarcodes', 'alternateBarcodes'])(
  'label with three barcodes, by %s',
  method => {
    test('records only the listed serial number', () => {
      camera[method](3000, MODEL, MAC, 'L1');
      expect(camera.recordedCodes).toEqual(['L1']);
    });

    test('raises no alarm when the other barcodes leave the view last', () => {
      camera[method](1000, MODEL, MAC, 'L1')[method](700, MODEL, MAC);
      expect(camera.recordedCodes).toEqual(['L1']);
    });

    test('raises one alarm for an unlisted label, with its central barcode', () => {
      camera[method](3000, MODEL, MAC, 'U1');
      expect(camera.recordedCodes).toEqual(['U1']);
    });

    test('raises no second alarm when another barcode moves to the center', () => {
      camera[method](1000, MODEL, MAC, 'U1').showBarcodes(2000, MODEL.code);
      expect(camera.recordedCodes).toEqual(['U1']);
    });
  },
);

describe('unlisted label near other labels', () => {
  test('is recorded once the listed label beside it has been gone for 750 ms', () => {
    camera.showBarcodes(200, 'L1', 'U1').showBarcodes(750, 'U1');
    expect(camera.recordedCodes).toEqual(['L1', 'U1']);
  });

  test('is recorded without that delay between two listed labels', () => {
    camera
      .showBarcodes(200, 'L1')
      .showBarcodes(400, 'U1')
      .showBarcodes(200, 'L2');
    expect(camera.recordedCodes).toEqual(['L1', 'U1', 'L2']);
  });

  test('is not masked by a listed label outside the scan frame', () => {
    camera.showBarcodes(400, 'U1', createBarcode('L1', 2));
    expect(camera.recordedCodes).toEqual(['U1']);
  });

  test('is recorded right after another unlisted label', () => {
    camera.showBarcodes(400, 'U1').showBarcodes(400, 'U2');
    expect(camera.recordedCodes).toEqual(['U1', 'U2']);
  });

  test('raises its own alarm after it has left the view of an earlier alarm', () => {
    camera.showBarcodes(400, 'U1', MAC).advanceTime(750).showBarcodes(400, MAC);
    expect(camera.recordedCodes).toEqual(['U1', MAC.code]);
  });
});

describe('ignored code', () => {
  beforeEach(() => camera.counter.applyRecord({ type: 'ignore', code: 'U1' }));

  test('is not recorded, also with a symbology identifier', () => {
    camera.showBarcodes(1000, 'U1').showBarcodes(1000, ']C1U1');
    expect(camera.recordedCodes).toEqual([]);
  });

  test('does not mask another unlisted code', () => {
    expect(camera.showBarcodes(400, 'U1', MAC).recordedCodes).toEqual([
      MAC.code,
    ]);
  });

  test('stops suppressing the other barcodes of the label that it was recorded for', () => {
    camera.showBarcodes(400, 'U2', MAC);
    camera.counter.applyRecord({ type: 'ignore', code: 'U2' });
    expect(camera.sendFrame('U2', MAC).recordedCodes).toEqual(['U2', MAC.code]);
  });

  test('is recorded again after it is restored', () => {
    camera.counter.applyRecord({ type: 'restore', code: 'U1' });
    expect(camera.showBarcodes(400, 'U1').recordedCodes).toEqual(['U1']);
  });
});
