import type { Barcode, CameraFrame } from '../scan';
import { BarcodeTracker, type Track } from './BarcodeTracker';
import { cleanScannedValue } from './cleanScannedValue';
import { getCandidateDistance, outranksTrack } from './selection';
import {
  READ_VALIDITY_MS,
  TAP_SCAN_TIMEOUT_MS,
  UNLISTED_BESIDE_LISTED_DELAY_MS,
  UNLISTED_CONFIRMATION_MS,
} from './thresholds';

export interface CameraFilterOptions {
  getCooldownMs(): number;
  findEntryCode(barcode: Barcode): string | null;
  /** Called for unlisted barcodes only. */
  isIgnored(barcode: Barcode): boolean;
}

export interface FrameResult {
  scan: Barcode | null;
  /** Whether a label that has been counted is still in the scan frame. */
  isHeld: boolean;
}

interface Candidate {
  barcode: Barcode;
  track: Track;
}

/**
 * Turns camera frames into scans. It decides by timestamps, because iOS reports
 * no empty frames and may alternate between the barcodes in view.
 *
 * `timestampMs` is the caller's monotonic time. `nowMs` is that time without
 * the pauses, so that a pause never counts as time out of view.
 */
export class CameraFilter {
  private readonly options: CameraFilterOptions;
  private readonly tracker = new BarcodeTracker();
  private pausedAtMs: number | null = null;
  private pausedDurationMs = 0;
  private isTapToScan = false;
  private requestDeadlineMs = -Infinity;
  private listedCandidateAtMs = -Infinity;
  private heldCandidateAtMs = -Infinity;

  constructor(options: CameraFilterOptions) {
    this.options = options;
  }

  processFrame({ timestampMs, barcodes }: CameraFrame): FrameResult {
    const nowMs = (this.pausedAtMs ?? timestampMs) - this.pausedDurationMs;
    const candidate = this.selectCandidate(barcodes, nowMs);
    if (this.pausedAtMs !== null) {
      return { scan: null, isHeld: false };
    }
    if (candidate !== null) {
      const { barcode, track } = candidate;
      if (track.isListed) {
        this.listedCandidateAtMs = nowMs;
      }
      if (this.canRecord(track, timestampMs, nowMs)) {
        this.markRecorded(candidate, timestampMs);
        return { scan: barcode, isHeld: false };
      }
      if (track.isHeld) {
        this.heldCandidateAtMs = nowMs;
      }
    }
    const isHeld = nowMs - this.heldCandidateAtMs <= READ_VALIDITY_MS;
    return { scan: null, isHeld: isHeld && !this.isTapToScan };
  }

  pause(timestampMs: number): void {
    this.pausedAtMs ??= timestampMs;
    this.requestDeadlineMs = -Infinity;
  }

  resume(timestampMs: number): void {
    if (this.pausedAtMs !== null) {
      this.pausedDurationMs += timestampMs - this.pausedAtMs;
      this.pausedAtMs = null;
    }
  }

  setTapToScan(isEnabled: boolean): void {
    if (isEnabled !== this.isTapToScan) {
      this.isTapToScan = isEnabled;
      this.requestDeadlineMs = -Infinity;
    }
  }

  /** Lets tap-to-scan mode record one barcode, whatever its cooldown. */
  requestScan(timestampMs: number): void {
    if (this.pausedAtMs === null) {
      this.requestDeadlineMs = timestampMs + TAP_SCAN_TIMEOUT_MS;
    }
  }

  /** Tracks every barcode as in view, and returns the best candidate among them. */
  private selectCandidate(
    barcodes: readonly Barcode[],
    nowMs: number,
  ): Candidate | null {
    const cooldownMs = this.options.getCooldownMs();
    this.tracker.removeExpiredTracks(nowMs, cooldownMs);
    const readTracks = new Set<Track>();
    let best: Candidate | null = null;
    for (const barcode of barcodes) {
      const entryCode = this.options.findEntryCode(barcode);
      const code = entryCode ?? cleanScannedValue(barcode.code);
      const isListed = entryCode !== null;
      const track = this.tracker.addRead(code, isListed, nowMs, cooldownMs);
      const distance =
        isListed || (code !== '' && !this.options.isIgnored(barcode))
          ? getCandidateDistance(barcode.center)
          : null;
      // Of several barcodes with one code in a frame, the nearest one counts.
      if (!readTracks.has(track)) {
        readTracks.add(track);
        track.distance = null;
      }
      if (distance !== null) {
        track.distance = Math.min(distance, track.distance ?? Infinity);
        if (best === null || outranksTrack(track, best.track)) {
          best = { barcode, track };
        }
      }
    }
    return best;
  }

  private canRecord(track: Track, timestampMs: number, nowMs: number): boolean {
    if (this.isTapToScan) {
      return (
        timestampMs <= this.requestDeadlineMs &&
        (track.isListed || this.isConfirmed(track, nowMs)) &&
        !this.isOutranked(track, nowMs)
      );
    }
    if (
      track.isHeld ||
      this.isSuppressed(track) ||
      timestampMs - track.recordedAtMs < this.options.getCooldownMs()
    ) {
      return false;
    }
    return (
      track.isListed ||
      (this.isConfirmed(track, nowMs) && !this.isOutranked(track, nowMs))
    );
  }

  /** A recorded unlisted scan suppresses the other tracks in view, unless its own code is ignored. */
  private isSuppressed({ suppressedBy }: Track): boolean {
    return suppressedBy !== null && !this.options.isIgnored(suppressedBy);
  }

  /** Whether the unlisted `track` is neither a misread nor part of a listed label. */
  private isConfirmed(track: Track, nowMs: number): boolean {
    const isBesideListed =
      this.listedCandidateAtMs >= track.appearedAtMs &&
      nowMs - this.listedCandidateAtMs < UNLISTED_BESIDE_LISTED_DELAY_MS;
    return track.readDurationMs >= UNLISTED_CONFIRMATION_MS && !isBesideListed;
  }

  /** Whether a better candidate is in view but absent from the current frame. */
  private isOutranked(track: Track, nowMs: number): boolean {
    return this.tracker
      .getTracksReadSince(nowMs - READ_VALIDITY_MS)
      .some(otherTrack => outranksTrack(otherTrack, track));
  }

  private markRecorded(
    { barcode, track }: Candidate,
    timestampMs: number,
  ): void {
    track.recordedAtMs = timestampMs;
    track.isHeld = true;
    this.requestDeadlineMs = -Infinity;
    this.heldCandidateAtMs = -Infinity;
    if (!track.isListed) {
      for (const other of this.tracker.getTracksReadSince(track.appearedAtMs)) {
        if (!other.isListed && other !== track) {
          other.suppressedBy = barcode;
        }
      }
    }
  }
}
