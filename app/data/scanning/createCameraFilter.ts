import { CameraFilter } from './CameraFilter';
import type { ScanCounter } from './ScanCounter';

/** Creates the filter of a session, which takes its listed and ignored codes from `counter`. */
export function createCameraFilter(
  counter: ScanCounter,
  getCooldownMs: () => number,
): CameraFilter {
  return new CameraFilter({
    getCooldownMs,
    findEntryCode: barcode => counter.matcher.findEntryCode(barcode),
    isIgnored: barcode => counter.isIgnored(barcode.code),
  });
}
