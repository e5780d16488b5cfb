import { Linking } from 'react-native';

import type { CameraService } from '../../camera';
import { CameraView } from './CameraView';

export const cameraService: CameraService = {
  CameraView,
  openSettings: () => Linking.openSettings(),
};
