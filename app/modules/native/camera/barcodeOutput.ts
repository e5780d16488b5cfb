import type { RefObject } from 'react';
import type { CameraRef } from 'react-native-vision-camera';

import type { BarcodeType } from '@app/data/settings';

import type { Rectangle } from '../../camera';
import type { Size } from './geometry';

/** A plain copy of a barcode that the platform's scanner reported. */
export interface DetectedBarcode {
  /** Empty when the scanner could not decode the payload as text. */
  code: string;
  symbology: string;
  /** In points of the camera view, or `null` when unknown. */
  viewBounds: Rectangle | null;
}

export interface BarcodeOutputOptions {
  /** Read once, on mount: a new format array would reconfigure the camera. */
  barcodeTypes: readonly BarcodeType[];
  cameraRef: RefObject<CameraRef | null>;
  viewSize: Size;
  onBarcodes(barcodes: DetectedBarcode[]): void;
  /** Called when the scanner has stopped working. */
  onFailure(): void;
}
