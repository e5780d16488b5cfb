import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../camera';
import type { DetectedBarcode } from './barcodeOutput';
import { getRelativeCenter, type Size } from './geometry';
import { useBarcodeOutput } from './useBarcodeOutput';

export type CameraSessionState = 'starting' | 'ready' | 'failed';

interface CameraSessionProps extends Omit<CameraViewProps, 'onStatusChange'> {
  device: CameraDevice;
  onSessionStateChange(state: CameraSessionState): void;
}

/** A torch or zoom request rejects when a later request or a stop cancels it. Scanning is unaffected. */
function ignoreControlError(): void {}

/** Runs one camera session. The camera permission must be granted. */
export function CameraSession({
  device,
  isActive,
  isTorchOn,
  zoomFactor,
  barcodeTypes,
  scanFrame,
  onFrame,
  onSessionStateChange,
}: CameraSessionProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const [sessionState, setSessionState] =
    useState<CameraSessionState>('starting');
  const isRunning = isActive && sessionState === 'ready';

  useEffect(() => {
    onSessionStateChange(sessionState);
  }, [sessionState, onSessionStateChange]);

  // The torchMode and zoom props are not reapplied after a restart, and report
  // their errors to onError like a failed session. The controller does neither.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && device.hasTorch) {
      controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreControlError);
    }
  }, [isRunning, isTorchOn, device]);

  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller !== undefined) {
      const zoom = Math.min(
        Math.max(zoomFactor, controller.minZoom),
        controller.maxZoom,
      );
      controller.setZoom(zoom).catch(ignoreControlError);
    }
  }, [isRunning, zoomFactor]);

  function reportFrame(detectedBarcodes: DetectedBarcode[]): void {
    // Frames that were already being analyzed arrive after a stop.
    if (!isActive) {
      return;
    }
    onFrame({
      timestampMs: performance.now(),
      barcodes: detectedBarcodes
        .filter(({ code }) => code !== '')
        .map(({ code, symbology, viewBounds }) => ({
          code,
          symbology,
          center: getRelativeCenter(viewBounds, viewSize, scanFrame),
        })),
    });
  }

  function reportFailure(): void {
    setSessionState('failed');
  }

  const output = useBarcodeOutput({
    barcodeTypes,
    cameraRef,
    viewSize,
    onBarcodes: reportFrame,
    onFailure: reportFailure,
  });

  return (
    <View
      style={StyleSheet.absoluteFill}
      testID="camera-preview"
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive}
        outputs={[output]}
        // The geometry assumes an upright image that covers the view.
        orientationSource="interface"
        resizeMode="cover"
        // Android's default SurfaceView ignores clipping and screen transitions.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        allowHapticsAndSystemSoundsPlayback
        onStarted={() => setSessionState('ready')}
        onStopped={() =>
          setSessionState(state => (state === 'failed' ? state : 'starting'))
        }
        onError={reportFailure}
      />
    </View>
  );
}
