import type { CameraService } from './camera';
import type { FeedbackService } from './feedback';
import type { FileService } from './files';
import type { KeepAwakeService } from './keepAwake';
import type { KeyValueStorage } from './storage';

/** The device services that an entry point passes to `App`. */
export interface Services {
  camera: CameraService;
  files: FileService;
  haptics: FeedbackService;
  keepAwake: KeepAwakeService;
  sound: FeedbackService;
  storage: KeyValueStorage;
}
