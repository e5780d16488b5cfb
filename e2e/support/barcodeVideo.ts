import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import bwipjs from 'bwip-js';

const WIDTH = 1280;
const HEIGHT = 720;
const FRAMES_PER_SECOND = 2;
const MAX_SYMBOL_WIDTH = 560;
const LINEAR_SYMBOL_HEIGHT = 160;
const MAX_MATRIX_HEIGHT = 200;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;

export interface VideoScene {
  /** Omitted for a scene with nothing in view. */
  code?: string;
  /** A bwip-js encoder name. Defaults to `code128`. */
  encoder?: string;
  /** A multiple of 0.5. */
  durationSeconds: number;
}

/** Returns the symbol's modules by row; `true` is dark. A linear symbol has one row. */
function encodeModules(code: string, encoder: string): boolean[][] {
  const [symbol] = bwipjs.raw(encoder, code, {});
  if ('sbs' in symbol) {
    return [
      symbol.sbs.flatMap((width, index) => Array(width).fill(index % 2 === 0)),
    ];
  }
  return Array.from({ length: symbol.pixs.length / symbol.pixx }, (_, row) =>
    symbol.pixs.slice(row * symbol.pixx, (row + 1) * symbol.pixx).map(Boolean),
  );
}

function drawCenteredSymbol(luma: Buffer, rows: boolean[][]): void {
  const moduleWidth = Math.floor(
    Math.min(
      MAX_SYMBOL_WIDTH / rows[0].length,
      MAX_MATRIX_HEIGHT / rows.length,
    ),
  );
  const moduleHeight = rows.length === 1 ? LINEAR_SYMBOL_HEIGHT : moduleWidth;
  const left = Math.floor((WIDTH - rows[0].length * moduleWidth) / 2);
  const top = Math.floor((HEIGHT - rows.length * moduleHeight) / 2);
  for (let y = 0; y < rows.length * moduleHeight; y++) {
    rows[Math.floor(y / moduleHeight)].forEach((isDark, column) => {
      const offset = (top + y) * WIDTH + left + column * moduleWidth;
      luma.fill(isDark ? BLACK : WHITE, offset, offset + moduleWidth);
    });
  }
}

function createFrame({ code, encoder = 'code128' }: VideoScene): Buffer {
  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  if (code !== undefined) {
    drawCenteredSymbol(luma, encodeModules(code, encoder));
  }
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from('FRAME\n'), luma, chroma]);
}

/** Writes a YUV4MPEG2 video that shows each scene's barcode at its center. */
export async function writeBarcodeVideo(
  videoPath: string,
  scenes: VideoScene[],
): Promise<void> {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap(scene =>
    Array(scene.durationSeconds * FRAMES_PER_SECOND).fill(createFrame(scene)),
  );
  await mkdir(path.dirname(videoPath), { recursive: true });
  await writeFile(videoPath, [header, ...frames]);
}
