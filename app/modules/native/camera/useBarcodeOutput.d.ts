import type { CameraOutput } from 'react-native-vision-camera';

import type { BarcodeOutputOptions } from './barcodeOutput';

/** Metro resolves this to the .android.ts or the .ios.ts file. */
export function useBarcodeOutput(options: BarcodeOutputOptions): CameraOutput;
