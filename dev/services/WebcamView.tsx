import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { CameraStatus, CameraViewProps } from '@app/modules/camera';

import { detectBarcodes } from './detectBarcodes';

const DETECTION_INTERVAL_MS = 33;

function getFailureStatus(error: unknown): CameraStatus {
  const errorName = error instanceof DOMException ? error.name : null;
  switch (errorName) {
    case 'NotAllowedError':
      return { state: 'denied' };
    case 'NotFoundError':
      return { state: 'absent' };
    default:
      console.warn('The webcam failed', error);
      return { state: 'failed' };
  }
}

/** A `CameraView` that decodes real barcodes from the webcam. It has no torch or focus control. */
export function WebcamView({
  isActive,
  onFrame,
  onStatusChange,
  ...options
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportStatus = useEffectEvent(onStatusChange);
  const reportFrame = useEffectEvent(onFrame);
  const detect = useEffectEvent((video: HTMLVideoElement) =>
    detectBarcodes(video, options),
  );

  useEffect(() => {
    reportStatus({ state: 'starting' });
    if (!isActive || !videoRef.current) {
      return;
    }
    let isStopped = false;

    async function scanUntilStopped(video: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280, height: 720 },
      });
      try {
        if (isStopped) {
          return;
        }
        video.srcObject = stream;
        await video.play();
        if (!isStopped) {
          reportStatus({ state: 'ready', hasTorch: false });
        }
        while (!isStopped) {
          if (!stream.active) {
            throw new Error('The webcam stream ended');
          }
          const barcodes = await detect(video);
          if (!isStopped) {
            reportFrame({ timestampMs: performance.now(), barcodes });
          }
          await new Promise(resolve =>
            setTimeout(resolve, DETECTION_INTERVAL_MS),
          );
        }
      } finally {
        stream.getTracks().forEach(track => track.stop());
      }
    }

    scanUntilStopped(videoRef.current).catch(error => {
      if (!isStopped) {
        reportStatus(getFailureStatus(error));
      }
    });
    return () => {
      isStopped = true;
    };
  }, [isActive]);

  return (
    <div className="webcam">
      <video
        ref={videoRef}
        aria-hidden
        muted
        playsInline
        style={{ scale: options.zoomFactor }}
      />
    </div>
  );
}
