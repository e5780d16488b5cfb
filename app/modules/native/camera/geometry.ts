import type { RelativePoint } from '@app/data/scan';

import type { Rectangle } from '../../camera';

export interface Size {
  width: number;
  height: number;
}

function getCenter({ x, y, width, height }: Rectangle): {
  x: number;
  y: number;
} {
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Converts `imageBounds`, in pixels of the upright camera image, to points of a
 * view that the image covers. `resolution` may be rotated: the app is portrait
 * only, so its shorter side is the width. Returns `null` when the center of
 * `imageBounds` lies outside the image.
 */
export function convertImageBoundsToViewBounds(
  imageBounds: Rectangle,
  resolution: Size,
  viewSize: Size,
): Rectangle | null {
  const imageWidth = Math.min(resolution.width, resolution.height);
  const imageHeight = Math.max(resolution.width, resolution.height);
  const center = getCenter(imageBounds);
  if (
    center.x < 0 ||
    center.x > imageWidth ||
    center.y < 0 ||
    center.y > imageHeight
  ) {
    return null;
  }
  const scale = Math.max(
    viewSize.width / imageWidth,
    viewSize.height / imageHeight,
  );
  return {
    x: (imageBounds.x - imageWidth / 2) * scale + viewSize.width / 2,
    y: (imageBounds.y - imageHeight / 2) * scale + viewSize.height / 2,
    width: imageBounds.width * scale,
    height: imageBounds.height * scale,
  };
}

/** Every comparison is false for `NaN`, which makes such bounds implausible too. */
function areBoundsPlausible(viewBounds: Rectangle, viewSize: Size): boolean {
  // Unknown bounds are all zero, and unconverted iOS bounds are at most 1. The
  // bounds of a linear barcode can be a single line, so one side suffices.
  const hasExtent = Math.max(viewBounds.width, viewBounds.height) > 1;
  // The view crops the image, so a barcode can lie outside the view. A 16:9
  // image extends less than the view's longer side from the view's center.
  const maxDistance = Math.max(viewSize.width, viewSize.height);
  const center = getCenter(viewBounds);
  return (
    hasExtent &&
    Math.abs(center.x - viewSize.width / 2) < maxDistance &&
    Math.abs(center.y - viewSize.height / 2) < maxDistance
  );
}

/**
 * Returns the center of `viewBounds` relative to `scanFrame`, or `null` when the
 * geometry is missing or implausible. A barcode without a center is still scanned.
 */
export function getRelativeCenter(
  viewBounds: Rectangle | null,
  viewSize: Size,
  scanFrame: Rectangle,
): RelativePoint | null {
  const hasScanFrame = scanFrame.width > 0 && scanFrame.height > 0;
  if (
    viewBounds === null ||
    !hasScanFrame ||
    !areBoundsPlausible(viewBounds, viewSize)
  ) {
    return null;
  }
  const center = getCenter(viewBounds);
  return {
    x: (center.x - scanFrame.x) / scanFrame.width,
    y: (center.y - scanFrame.y) / scanFrame.height,
  };
}
