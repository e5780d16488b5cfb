import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { cameraService } from './camera/cameraService';
import { createSoundService } from './createSoundService';
import { createFileService } from './files/createFileService';
import { hapticsService } from './hapticsService';
import { keepAwakeService } from './keepAwakeService';

/** Renaming the database hides all stored data from the app. */
const DATABASE_NAME = 'tallydock';

export function createNativeServices(): Services {
  return {
    camera: cameraService,
    files: createFileService(),
    haptics: hapticsService,
    keepAwake: keepAwakeService,
    sound: createSoundService(),
    // Only a named storage makes setMany one transaction on both platforms.
    storage: createAsyncStorage(DATABASE_NAME),
  };
}
