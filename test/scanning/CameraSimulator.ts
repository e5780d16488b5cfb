import { createCameraFilter } from '@app/data/scanning/createCameraFilter';

import { createCounter } from './counterBuilders';

const FRAME_INTERVAL_MS = 25;

/** `y` is the vertical center relative to the scan frame, or `null` for no geometry. */
export function createBarcode(code, y = 0.5, symbology = 'code-128') {
  return { code, symbology, center: y === null ? null : { x: 0.5, y } };
}

/** Feeds a `CameraFilter` on a simulated clock. Like iOS, it sends no empty frames. */
export class CameraSimulator {
  timestampMs = 0;
  cooldownMs = 1500;
  recordedCodes = [];
  isHeld = false;

  constructor(listedCodes) {
    this.counter = createCounter('serial', listedCodes);
    this.filter = createCameraFilter(this.counter, () => this.cooldownMs);
  }

  /** Each item is a barcode, or the code of a centered barcode. */
  sendFrame(...items) {
    const barcodes = items.map(item =>
      typeof item === 'string' ? createBarcode(item) : item,
    );
    const { scan, isHeld } = this.filter.processFrame({
      timestampMs: this.timestampMs,
      barcodes,
    });
    if (scan !== null) {
      this.recordedCodes.push(scan.code);
    }
    this.isHeld = isHeld;
    return this.advanceTime(FRAME_INTERVAL_MS);
  }

  /** Reports all `items` in every frame. */
  showBarcodes(durationMs, ...items) {
    for (let index = 0; index < durationMs / FRAME_INTERVAL_MS; index += 1) {
      this.sendFrame(...items);
    }
    return this;
  }

  /** Reports one of `items` per frame, in turn. */
  alternateBarcodes(durationMs, ...items) {
    for (let index = 0; index < durationMs / FRAME_INTERVAL_MS; index += 1) {
      this.sendFrame(items[index % items.length]);
    }
    return this;
  }

  advanceTime(durationMs) {
    this.timestampMs += durationMs;
    return this;
  }

  pauseFilter() {
    this.filter.pause(this.timestampMs);
    return this;
  }

  resumeFilter() {
    this.filter.resume(this.timestampMs);
    return this;
  }

  requestScan() {
    this.filter.requestScan(this.timestampMs);
    return this;
  }
}
