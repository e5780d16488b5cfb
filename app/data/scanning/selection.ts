import type { RelativePoint } from '../scan';
import type { Track } from './BarcodeTracker';
import { SCAN_FRAME_TOLERANCE } from './thresholds';

const FRAME_CENTER = 0.5;

function isInsideScanFrame(coordinate: number): boolean {
  return (
    coordinate >= -SCAN_FRAME_TOLERANCE &&
    coordinate <= 1 + SCAN_FRAME_TOLERANCE
  );
}

/**
 * Returns the distance of `center` from the scan frame's center, or `null` when
 * it is outside the frame. A barcode without geometry is a candidate that ranks last.
 */
export function getCandidateDistance(
  center: RelativePoint | null,
): number | null {
  if (center === null) {
    return Infinity;
  }
  return isInsideScanFrame(center.x) && isInsideScanFrame(center.y)
    ? Math.hypot(center.x - FRAME_CENTER, center.y - FRAME_CENTER)
    : null;
}

/** A listed candidate outranks an unlisted one; then the one nearer the center does. */
export function outranksTrack(track: Track, otherTrack: Track): boolean {
  if (track.distance === null || otherTrack.distance === null) {
    return track.distance !== null;
  }
  return track.isListed === otherTrack.isListed
    ? track.distance < otherTrack.distance
    : track.isListed;
}
