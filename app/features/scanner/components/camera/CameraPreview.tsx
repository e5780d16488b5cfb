import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@app/hooks/useServices';
import type { CameraViewProps } from '@app/modules/camera';

function CameraPreviewView(props: CameraViewProps): ReactElement {
  const { CameraView } = useServices().camera;
  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraView {...props} />
    </View>
  );
}

/** The camera service's view, memoized so that a scan does not render it again. */
export const CameraPreview = memo(CameraPreviewView);
