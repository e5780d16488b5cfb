import { convertImageBoundsToViewBounds, getRelativeCenter } from './geometry';

const VIEW_SIZE = { width: 360, height: 300 };
const SCAN_FRAME = { x: 60, y: 80, width: 240, height: 100 };
const BOUNDS = { x: 130, y: 110, width: 100, height: 40 };

describe('convertImageBoundsToViewBounds', () => {
  const WHOLE_IMAGE = { x: 0, y: 0, width: 960, height: 1280 };

  test.each([
    { width: 1280, height: 960 },
    { width: 960, height: 1280 },
  ])(
    'a wide view crops a $width × $height resolution vertically',
    resolution => {
      expect(
        convertImageBoundsToViewBounds(WHOLE_IMAGE, resolution, VIEW_SIZE),
      ).toEqual({
        x: 0,
        y: -90,
        width: 360,
        height: 480,
      });
    },
  );

  test('a tall view crops the image horizontally', () => {
    expect(
      convertImageBoundsToViewBounds(
        WHOLE_IMAGE,
        { width: 1280, height: 960 },
        { width: 360, height: 640 },
      ),
    ).toEqual({ x: -60, y: 0, width: 480, height: 640 });
  });
});

describe('getRelativeCenter', () => {
  test("the scan frame's bottom right corner is 1, 1", () => {
    const bounds = { x: 290, y: 170, width: 20, height: 20 };
    expect(getRelativeCenter(bounds, VIEW_SIZE, SCAN_FRAME)).toEqual({
      x: 1,
      y: 1,
    });
  });

  test.each([
    ['missing', null],
    ['not a number', { ...BOUNDS, x: NaN }],
    ['infinite', { ...BOUNDS, height: Infinity }],
    ['beyond any camera image', { ...BOUNDS, y: 900 }],
  ])('bounds that are %s give null', (_description, bounds) => {
    expect(getRelativeCenter(bounds, VIEW_SIZE, SCAN_FRAME)).toBeNull();
  });

  test('an unmeasured view gives null', () => {
    expect(
      getRelativeCenter(BOUNDS, { width: 0, height: 0 }, SCAN_FRAME),
    ).toBeNull();
  });

  test('an unmeasured scan frame gives null', () => {
    expect(
      getRelativeCenter(BOUNDS, VIEW_SIZE, { ...SCAN_FRAME, height: 0 }),
    ).toBeNull();
  });
});
