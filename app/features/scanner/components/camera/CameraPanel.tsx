import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { useIsOverlayVisible } from '@app/components/overlays/useOverlays';
import { selectSettings } from '@app/features/settings/slice';
import { useIsAppActive } from '@app/hooks/useIsAppActive';
import type { CameraStatus, ZoomFactor } from '@app/modules/camera';
import { useAppSelector } from '@app/redux/hooks';

import { CameraButton } from './CameraButton';
import { CameraPreview } from './CameraPreview';
import { CameraProblem } from './CameraProblem';
import { ScanFrameOutline } from './ScanFrameOutline';
import { ScanPanel, type ScanPanelProps } from './ScanPanel';
import { useCameraLayout } from './useCameraLayout';
import { type FrameConsumer, useFrameDelivery } from './useFrameDelivery';

/** Memoize both callbacks of `FrameConsumer`. */
interface CameraPanelProps extends ScanPanelProps, FrameConsumer {
  hint?: string;
}

/** The camera with its scan frame, torch and zoom. It is paused while the operator cannot aim it. */
export function CameraPanel({
  onFrame,
  onPausedChange,
  ...panelProps
}: CameraPanelProps): ReactElement {
  const { scanFrame } = useCameraLayout();
  const { barcodeTypes } = useAppSelector(selectSettings);
  const [status, setStatus] = useState<CameraStatus>({ state: 'starting' });
  const [retryCount, setRetryCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState<ZoomFactor>(1);

  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOverlayVisible = useIsOverlayVisible();
  const isActive = isFocused && isAppActive;
  const isReady = status.state === 'ready';
  const isPaused =
    !isActive || !isReady || isOverlayVisible || panelProps.isCollapsed;
  const deliverFrame = useFrameDelivery(isPaused, { onFrame, onPausedChange });

  const problemState =
    status.state === 'ready' || status.state === 'starting'
      ? null
      : status.state;
  return (
    <ScanPanel
      {...panelProps}
      hint={isPaused ? undefined : panelProps.hint}
      background={
        <View
          style={[StyleSheet.absoluteFill, problemState && styles.invisible]}
        >
          <CameraPreview
            key={retryCount}
            isActive={isActive}
            isTorchOn={isTorchOn}
            zoomFactor={zoomFactor}
            barcodeTypes={barcodeTypes}
            scanFrame={scanFrame}
            onFrame={deliverFrame}
            onStatusChange={setStatus}
          />
          {!problemState && (
            <ScanFrameOutline
              signal={panelProps.signal}
              isStarting={!isReady}
            />
          )}
        </View>
      }
      headerControl={
        isReady &&
        status.hasTorch && (
          <CameraButton
            accessibilityLabel={
              isTorchOn ? 'Turn the torch off' : 'Turn the torch on'
            }
            icon="flashlight"
            isHighlighted={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      trailingControl={
        isReady && (
          <CameraButton
            accessibilityLabel={`Zoom ${zoomFactor}×`}
            text={`${zoomFactor}×`}
            onPress={() => setZoomFactor(zoomFactor === 1 ? 2 : 1)}
          />
        )
      }
    >
      {problemState ? (
        <CameraProblem
          state={problemState}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      ) : (
        <View style={[styles.scanFrameSpace, { height: scanFrame.height }]} />
      )}
    </ScanPanel>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
  scanFrameSpace: { pointerEvents: 'none' },
});
