import type { ComponentType } from 'react';

import type { CameraFrame } from '@app/data/scan';
import type { BarcodeType } from '@app/data/settings';

export type CameraStatus =
  | { state: 'starting' }
  | { state: 'ready'; hasTorch: boolean }
  | { state: 'denied' }
  | { state: 'absent' }
  | { state: 'failed' };

/** A rectangle in points, relative to the top left corner of the camera view. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type ZoomFactor = 1 | 2;

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  zoomFactor: ZoomFactor;
  barcodeTypes: readonly BarcodeType[];
  /** The rectangle that barcode centers are reported relative to. */
  scanFrame: Rectangle;
  onFrame(frame: CameraFrame): void;
  /** Called on mount and on each change. An inactive camera reports `starting`. */
  onStatusChange(status: CameraStatus): void;
}

export interface CameraService {
  /**
   * Fills its parent with the preview, focuses where it is tapped, and requests
   * the permission once. Mounting it again retries after a failure.
   */
  CameraView: ComponentType<CameraViewProps>;
  /** Opens the system settings, where the permission can be granted. */
  openSettings(): Promise<void>;
}
