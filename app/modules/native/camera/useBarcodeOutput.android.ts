import { useRef, useState } from 'react';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { CameraOutput } from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeType } from '@app/data/settings';

import type { BarcodeOutputOptions, DetectedBarcode } from './barcodeOutput';
import { convertImageBoundsToViewBounds, type Size } from './geometry';

/** ML Kit also fails on single frames, for example while the camera closes. */
const MAX_CONSECUTIVE_ERROR_COUNT = 30;

function getFormats(barcodeType: BarcodeType): TargetBarcodeFormat[] {
  return barcodeType === 'ean-upc'
    ? ['ean-13', 'ean-8', 'upc-a', 'upc-e']
    : [barcodeType];
}

/** `rawValue` is absent unless the payload is UTF-8. ISO 8859-1 is the 2D symbologies' default. */
function getCode(barcode: Barcode): string {
  return (
    barcode.rawValue ?? latin1toString(new Uint8Array(barcode.rawBytes ?? []))
  );
}

function copyBarcode(
  barcode: Barcode,
  resolution: Size | undefined,
  viewSize: Size,
): DetectedBarcode {
  const { left, top, right, bottom } = barcode.boundingBox;
  const imageBounds = {
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
  };
  return {
    code: getCode(barcode),
    symbology: barcode.format,
    viewBounds:
      resolution === undefined
        ? null
        : convertImageBoundsToViewBounds(imageBounds, resolution, viewSize),
  };
}

export function useBarcodeOutput({
  barcodeTypes,
  viewSize,
  onBarcodes,
  onFailure,
}: BarcodeOutputOptions): CameraOutput {
  const [barcodeFormats] = useState(() => barcodeTypes.flatMap(getFormats));
  const consecutiveErrorCountRef = useRef(0);

  const output: CameraOutput = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned(barcodes) {
      consecutiveErrorCountRef.current = 0;
      onBarcodes(
        barcodes.map(barcode =>
          copyBarcode(barcode, output.currentResolution, viewSize),
        ),
      );
    },
    onError() {
      consecutiveErrorCountRef.current += 1;
      if (consecutiveErrorCountRef.current >= MAX_CONSECUTIVE_ERROR_COUNT) {
        onFailure();
      }
    },
  });
  return output;
}
