import {
  CameraSimulator,
  createBarcode,
} from '../../../test/scanning/CameraSimulator';

let camera;
beforeEach(() => {
  camera = new CameraSimulator(['L1', 'L2', 'L3', '042100005264']);
});

describe('selection', () => {
  test('records a listed code on its first read', () => {
    expect(camera.sendFrame('L1').recordedCodes).toEqual(['L1']);
  });

  test('records different listed codes in quick succession', () => {
    camera.sendFrame('L1').sendFrame('L2').sendFrame('L3');
    expect(camera.recordedCodes).toEqual(['L1', 'L2', 'L3']);
  });

  test.each([-0.11, 1.11])(
    'skips a neighbor outside the scan frame, at y = %d',
    y => {
      camera.showBarcodes(1000, createBarcode('L1', y), createBarcode('U1', y));
      expect(camera.recordedCodes).toEqual([]);
    },
  );

  test.each([-0.09, 1.09])(
    'accepts a center within the tolerance, at y = %d',
    y => {
      expect(camera.sendFrame(createBarcode('L1', y)).recordedCodes).toEqual([
        'L1',
      ]);
    },
  );

  test('accepts a read without geometry', () => {
    expect(camera.sendFrame(createBarcode('L1', null)).recordedCodes).toEqual([
      'L1',
    ]);
  });

  test('records only the listed code nearest the center', () => {
    camera.showBarcodes(
      2000,
      createBarcode('L1', 0.9),
      createBarcode('L2', 0.4),
    );
    expect(camera.recordedCodes).toEqual(['L2']);
  });

  test('prefers a listed code to a nearer unlisted one', () => {
    camera.sendFrame('U1', createBarcode('L1', 0.9));
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('ranks a code that appears twice in a frame by its nearer barcode', () => {
    camera.sendFrame('L1', createBarcode('L1', 3), createBarcode('L2', 0.8));
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('never records a blank value', () => {
    expect(camera.showBarcodes(1000, ' ').recordedCodes).toEqual([]);
  });
});

describe('cooldown', () => {
  test('counts a label held in view once', () => {
    expect(camera.showBarcodes(20_000, 'L1').recordedCodes).toEqual(['L1']);
  });

  test('does not treat a short dropout as leaving the view', () => {
    camera.showBarcodes(2000, 'L1').advanceTime(700).showBarcodes(2000, 'L1');
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('records a code again after the cooldown and time out of view', () => {
    camera.showBarcodes(800, 'L1').advanceTime(750).sendFrame('L1');
    expect(camera.recordedCodes).toEqual(['L1', 'L1']);
  });

  test('skips a code that returns and leaves within the cooldown', () => {
    camera.sendFrame('L1').advanceTime(1000).showBarcodes(400, 'L1');
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('records a unit that arrives early once the cooldown ends', () => {
    camera.sendFrame('L1').advanceTime(1000).showBarcodes(600, 'L1');
    expect(camera.recordedCodes).toEqual(['L1', 'L1']);
  });

  test('counts two codes in alternating frames once each', () => {
    camera.alternateBarcodes(6000, 'L1', 'L2');
    expect(camera.recordedCodes).toEqual(['L1', 'L2']);
  });

  test('keeps a code in view while it is outside the scan frame', () => {
    camera
      .sendFrame('L1')
      .showBarcodes(3000, createBarcode('L1', 2))
      .sendFrame('L1');
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('counts two spellings of one entry as one label', () => {
    camera.sendFrame(createBarcode('042100005264', 0.5, 'upc-a'));
    camera.sendFrame(createBarcode('0042100005264', 0.5, 'ean-13'));
    expect(camera.recordedCodes).toHaveLength(1);
  });

  test('follows a changed cooldown setting', () => {
    camera.cooldownMs = 500;
    camera.sendFrame('L1').advanceTime(500).sendFrame('L1');
    expect(camera.recordedCodes).toEqual(['L1', 'L1']);
  });

  test('keeps a held label among thousands of other codes', () => {
    for (let index = 0; index < 300; index += 1) {
      const otherCodes = Array.from(
        { length: 20 },
        (_, offset) => `U${index}-${offset}`,
      );
      camera.sendFrame('L1', ...otherCodes);
    }
    expect(camera.recordedCodes).toEqual(['L1']);
  });
});

describe('hint for a held label', () => {
  test('shows while a counted label stays in view', () => {
    expect(camera.showBarcodes(500, 'L1').isHeld).toBe(true);
  });

  test('stays through one empty frame', () => {
    expect(camera.showBarcodes(500, 'L1').sendFrame().isHeld).toBe(true);
  });

  test('clears after the label has left', () => {
    expect(camera.showBarcodes(500, 'L1').showBarcodes(300).isHeld).toBe(false);
  });

  test('does not show for a unit that is waiting for the cooldown', () => {
    camera.sendFrame('L1').advanceTime(1000).showBarcodes(100, 'L1');
    expect(camera.isHeld).toBe(false);
  });
});

describe('pause', () => {
  test('records nothing while paused', () => {
    expect(camera.pauseFilter().showBarcodes(1000, 'L1').recordedCodes).toEqual(
      [],
    );
  });

  test('records a label that arrived during the pause after it', () => {
    camera
      .pauseFilter()
      .showBarcodes(1000, 'L1')
      .resumeFilter()
      .sendFrame('L1');
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('does not count a label held across a pause again', () => {
    camera.sendFrame('L1').pauseFilter().advanceTime(60_000).resumeFilter();
    expect(camera.showBarcodes(2000, 'L1').recordedCodes).toEqual(['L1']);
  });

  test('measures a pause from the first of repeated calls', () => {
    camera.sendFrame('L1').pauseFilter().advanceTime(5000).pauseFilter();
    camera.resumeFilter().resumeFilter().sendFrame('L1');
    expect(camera.recordedCodes).toEqual(['L1']);
  });

  test('lets the cooldown elapse during a pause', () => {
    camera.sendFrame('L1').pauseFilter().advanceTime(5000).resumeFilter();
    camera.advanceTime(750).sendFrame('L1');
    expect(camera.recordedCodes).toEqual(['L1', 'L1']);
  });

  test('does not confirm an unlisted code with paused time', () => {
    camera
      .sendFrame('U1')
      .pauseFilter()
      .showBarcodes(1000, 'U1')
      .resumeFilter();
    expect(camera.sendFrame('U1').recordedCodes).toEqual([]);
  });
});

test('does not report a suppressed code as held, because it was not counted', () => {
  const simulator = new CameraSimulator(['L1']);
  simulator.showBarcodes(500, 'U1', createBarcode('U2', 1.6));
  simulator.showBarcodes(500, 'U2');

  expect(simulator.isHeld).toBe(false);
});
