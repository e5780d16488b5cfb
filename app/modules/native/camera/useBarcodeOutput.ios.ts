import { useState } from 'react';
import {
  type CameraOutput,
  type CameraRef,
  isScannedCode,
  type ScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { BarcodeType } from '@app/data/settings';

import type { Rectangle } from '../../camera';
import type { BarcodeOutputOptions } from './barcodeOutput';

/** The types whose Android name differs. The app stores the Android name. */
const SYMBOLOGIES_BY_OBJECT_TYPE: Partial<Record<ScannedObjectType, string>> = {
  'interleaved-2-of-5': 'itf',
  'itf-14': 'itf',
  qr: 'qr-code',
};

function getObjectTypes(barcodeType: BarcodeType): ScannedObjectType[] {
  switch (barcodeType) {
    case 'ean-upc':
      // iOS reports UPC-A as EAN-13 with a leading zero.
      return ['ean-13', 'ean-8', 'upc-e'];
    case 'itf':
      return ['interleaved-2-of-5', 'itf-14'];
    case 'qr-code':
      return ['qr'];
    default:
      return [barcodeType];
  }
}

function getViewBounds(
  camera: CameraRef | null,
  scannedCode: ScannedCode,
): Rectangle | null {
  try {
    return (
      camera?.convertScannedObjectCoordinatesToViewCoordinates(scannedCode)
        .boundingBox ?? null
    );
  } catch {
    // The conversion throws until the preview is ready.
    return null;
  }
}

export function useBarcodeOutput({
  barcodeTypes,
  cameraRef,
  onBarcodes,
}: BarcodeOutputOptions): CameraOutput {
  const [types] = useState(() => barcodeTypes.flatMap(getObjectTypes));

  return useObjectOutput({
    types,
    onObjectsScanned(objects) {
      onBarcodes(
        objects.filter(isScannedCode).map(scannedCode => ({
          code: scannedCode.value ?? '',
          symbology:
            SYMBOLOGIES_BY_OBJECT_TYPE[scannedCode.type] ?? scannedCode.type,
          viewBounds: getViewBounds(cameraRef.current, scannedCode),
        })),
      );
    },
  });
}
