import type { Barcode } from '../scan';
import {
  APPEARANCE_TIMEOUT_MS,
  MAX_TRACKED_BARCODE_COUNT,
  OUT_OF_VIEW_COOLDOWN_FRACTION,
  READ_VALIDITY_MS,
} from './thresholds';

/** What the camera has recently read of one code. Times exclude pauses, unless noted. */
export interface Track {
  readonly isListed: boolean;
  /** The first read of the current appearance. */
  appearedAtMs: number;
  lastReadAtMs: number;
  /** How long the code has been read during the current appearance. */
  readDurationMs: number;
  /** The distance from the scan frame's center; `null` when the last read was no candidate. */
  distance: number | null;
  /** The frame timestamp, pauses included, of the last recorded scan. */
  recordedAtMs: number;
  /** Set from a recorded scan until the code has been out of view long enough. */
  isHeld: boolean;
  /** The other unlisted barcode that was recorded during the current appearance. */
  suppressedBy: Barcode | null;
}

function createTrack(isListed: boolean, nowMs: number): Track {
  return {
    isListed,
    appearedAtMs: nowMs,
    lastReadAtMs: nowMs,
    readDurationMs: 0,
    distance: null,
    recordedAtMs: -Infinity,
    isHeld: false,
    suppressedBy: null,
  };
}

function updateTrack(track: Track, nowMs: number, cooldownMs: number): void {
  const gapMs = nowMs - track.lastReadAtMs;
  track.lastReadAtMs = nowMs;
  if (gapMs >= cooldownMs * OUT_OF_VIEW_COOLDOWN_FRACTION) {
    track.isHeld = false;
  }
  if (gapMs >= APPEARANCE_TIMEOUT_MS) {
    track.appearedAtMs = nowMs;
    track.readDurationMs = 0;
    track.suppressedBy = null;
  } else {
    // The cap keeps two isolated misreads from confirming each other.
    track.readDurationMs += Math.min(gapMs, READ_VALIDITY_MS);
  }
}

/** Remembers recently read codes, and forgets those that can no longer affect a scan. */
export class BarcodeTracker {
  /** Ordered from the least to the most recently read. */
  private readonly tracks = new Map<string, Track>();

  addRead(
    code: string,
    isListed: boolean,
    nowMs: number,
    cooldownMs: number,
  ): Track {
    const track = this.tracks.get(code) ?? createTrack(isListed, nowMs);
    updateTrack(track, nowMs, cooldownMs);
    this.tracks.delete(code);
    this.tracks.set(code, track);
    return track;
  }

  getTracksReadSince(startMs: number): Track[] {
    return Array.from(this.tracks.values()).filter(
      track => track.lastReadAtMs >= startMs,
    );
  }

  removeExpiredTracks(nowMs: number, cooldownMs: number): void {
    const expiryMs = nowMs - Math.max(cooldownMs, APPEARANCE_TIMEOUT_MS);
    for (const [code, track] of this.tracks) {
      if (
        track.lastReadAtMs > expiryMs &&
        this.tracks.size <= MAX_TRACKED_BARCODE_COUNT
      ) {
        return;
      }
      this.tracks.delete(code);
    }
  }
}
