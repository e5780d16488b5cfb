import { BarcodeTracker } from './BarcodeTracker';
import { MAX_TRACKED_BARCODE_COUNT } from './thresholds';

const COOLDOWN_MS = 1500;

function countTracksAfterReads(readCount, intervalMs) {
  const tracker = new BarcodeTracker();
  for (let index = 0; index < readCount; index += 1) {
    tracker.addRead(`U${index}`, false, index * intervalMs, COOLDOWN_MS);
    tracker.removeExpiredTracks(index * intervalMs, COOLDOWN_MS);
  }
  return tracker.getTracksReadSince(0).length;
}

test('forgets codes whose cooldown has passed', () => {
  expect(countTracksAfterReads(1000, 500)).toBe(3);
});

test('caps the number of codes when no time passes', () => {
  expect(countTracksAfterReads(1000, 0)).toBe(MAX_TRACKED_BARCODE_COUNT);
});
