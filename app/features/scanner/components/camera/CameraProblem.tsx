import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { useServices } from '@app/hooks/useServices';
import { METRICS } from '@app/theme';

import { CameraMessage } from './CameraMessage';

interface CameraProblemProps {
  state: 'denied' | 'absent' | 'failed';
  onRetry(): void;
}

export function CameraProblem({
  state,
  onRetry,
}: CameraProblemProps): ReactElement {
  const { camera } = useServices();
  const { runTask } = useOverlays();

  switch (state) {
    case 'denied':
      return (
        <CameraMessage
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow the camera to scan barcodes. You can still type codes below."
        >
          <ActionButton
            label="Open Settings"
            style={styles.button}
            onPress={() =>
              runTask('Opening Settings…', () => camera.openSettings())
            }
          />
        </CameraMessage>
      );
    case 'absent':
      return (
        <CameraMessage
          icon="camera-off-outline"
          title="No camera found"
          message="This device has no rear camera to scan with. You can still type codes below."
        />
      );
    case 'failed':
      return (
        <CameraMessage
          icon="alert-circle-outline"
          title="The camera stopped"
          message="Close other apps that use it and try again. You can still type codes below."
        >
          <ActionButton
            label="Try again"
            style={styles.button}
            onPress={onRetry}
          />
        </CameraMessage>
      );
  }
}

const styles = StyleSheet.create({
  button: { minHeight: METRICS.touchTarget },
});
