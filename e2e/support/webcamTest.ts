import { rm } from 'node:fs/promises';
import path from 'node:path';

import { getLaunchOptions } from '../../dev/automation/chromium';
import { type VideoScene, writeBarcodeVideo } from './barcodeVideo';
import { OUTPUT_DIRECTORY } from './environment';
import { test } from './test';

const VIDEO_PATH = path.resolve(OUTPUT_DIRECTORY, `webcam-${process.pid}.y4m`);

interface WebcamFixtures {
  /**
   * Sets what the fake webcam films. Call it before the camera opens. The video
   * starts with the camera and then loops, so end it with a long empty scene.
   */
  setWebcamVideo(scenes: VideoScene[]): Promise<void>;
}

/** A `test` whose Chromium has a fake webcam with the permission granted. */
export const webcamTest = test.extend<WebcamFixtures>({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
  setWebcamVideo: async ({ context }, provide) => {
    await context.grantPermissions(['camera']);
    await provide(scenes => writeBarcodeVideo(VIDEO_PATH, scenes));
    await rm(VIDEO_PATH, { force: true });
  },
});
