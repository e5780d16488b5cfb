import { getCompletedFraction, isCheckComplete } from './scanTotals';

test('a surplus does not add to the completed fraction', () => {
  const totals = {
    expectedUnitCount: 4,
    remainingUnitCount: 3,
    scannedUnitCount: 9,
  };

  expect(getCompletedFraction(totals)).toBe(0.25);
});

test.each([
  [0, 0, true],
  [1, 0, false],
  [0, 1, false],
])(
  'with %d remaining units and %d problems, isCheckComplete is %s',
  (remainingUnitCount, problemCount, isComplete) => {
    expect(isCheckComplete({ remainingUnitCount, problemCount })).toBe(
      isComplete,
    );
  },
);
