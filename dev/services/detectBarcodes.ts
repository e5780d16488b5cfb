import {
  BarcodeDetector,
  type DetectedBarcode,
  prepareZXingModule,
} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { Barcode, RelativePoint } from '@app/data/scan';
import type { CameraViewProps } from '@app/modules/camera';

import { getEnabledSymbologies } from './symbologies';

// The default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

type DetectionOptions = Pick<
  CameraViewProps,
  'barcodeTypes' | 'scanFrame' | 'zoomFactor'
>;

/** Assumes that `video` is displayed with `object-fit: cover` and zoomed about its center. */
function getRelativeCenter(
  { boundingBox: box }: DetectedBarcode,
  { clientHeight, clientWidth, videoHeight, videoWidth }: HTMLVideoElement,
  { scanFrame, zoomFactor }: DetectionOptions,
): RelativePoint {
  const scale =
    zoomFactor * Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const viewX =
    clientWidth / 2 + (box.x + (box.width - videoWidth) / 2) * scale;
  const viewY =
    clientHeight / 2 + (box.y + (box.height - videoHeight) / 2) * scale;
  return {
    x: (viewX - scanFrame.x) / scanFrame.width,
    y: (viewY - scanFrame.y) / scanFrame.height,
  };
}

/** Decodes the barcodes in the current frame of `video`. */
export async function detectBarcodes(
  video: HTMLVideoElement,
  options: DetectionOptions,
): Promise<Barcode[]> {
  const symbologies = getEnabledSymbologies(options.barcodeTypes);
  const detector = new BarcodeDetector({
    formats: symbologies.flatMap(({ formats }) => formats),
  });
  const detections = await detector.detect(video);
  return detections.map(detection => ({
    code: detection.rawValue,
    symbology:
      symbologies.find(({ formats }) => formats.includes(detection.format))
        ?.name ?? 'unknown',
    center: getRelativeCenter(detection, video, options),
  }));
}
