import { useCallback, useEffect, useRef } from 'react';

import type { CameraFrame } from '@app/data/scan';
import {
  HEARTBEAT_INTERVAL_MS,
  MIN_STALL_DURATION_MS,
} from '@app/data/scanning/thresholds';

export interface FrameConsumer {
  onFrame(frame: CameraFrame): void;
  onPausedChange(isPaused: boolean, timestampMs: number): void;
}

/**
 * Returns the memoized frame callback for the camera, and reports its pauses.
 *
 * A stall of the JavaScript thread is reported as a pause too. No frame arrives
 * during it, so a held label would otherwise seem to have left the view.
 */
export function useFrameDelivery(
  isPaused: boolean,
  { onFrame, onPausedChange }: FrameConsumer,
): FrameConsumer['onFrame'] {
  // `null` while paused.
  const heartbeatAtMs = useRef<number | null>(null);

  const recordHeartbeat = useCallback(
    (timestampMs: number) => {
      const previousMs = heartbeatAtMs.current;
      if (previousMs === null || timestampMs < previousMs) {
        return;
      }
      if (timestampMs - previousMs >= MIN_STALL_DURATION_MS) {
        onPausedChange(true, previousMs);
        onPausedChange(false, timestampMs);
      }
      heartbeatAtMs.current = timestampMs;
    },
    [onPausedChange],
  );

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    heartbeatAtMs.current = performance.now();
    onPausedChange(false, heartbeatAtMs.current);
    const timer = setInterval(
      () => recordHeartbeat(performance.now()),
      HEARTBEAT_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      recordHeartbeat(performance.now());
      heartbeatAtMs.current = null;
      onPausedChange(true, performance.now());
    };
  }, [isPaused, onPausedChange, recordHeartbeat]);

  return useCallback(
    frame => {
      recordHeartbeat(frame.timestampMs);
      onFrame(frame);
    },
    [onFrame, recordHeartbeat],
  );
}
