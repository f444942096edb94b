import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { WriterOptions } from 'zxing-wasm/full';

import { drawCode } from './codes';
import { test as base } from './test';

const WIDTH = 1280;
const HEIGHT = 720;
const PAPER = 235;

/** One grey frame in the raw video format that Chromium's fake camera plays. */
function video(brightness: Uint8Array): Buffer {
  const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    colour,
  ]);
}

async function label(text: string, options: WriterOptions): Promise<Uint8Array> {
  const { data, width, height } = await drawCode(text, options);
  const scale = Math.floor(Math.min(900 / width, 400 / height));
  const [left, top] = [(WIDTH - width * scale) >> 1, (HEIGHT - height * scale) >> 1];
  const frame = new Uint8Array(WIDTH * HEIGHT).fill(PAPER);
  for (let y = 0; y < height * scale; y++) {
    for (let x = 0; x < width * scale; x++) {
      if (data[Math.floor(y / scale) * width + Math.floor(x / scale)] === 0) frame[(top + y) * WIDTH + left + x] = 16;
    }
  }
  return frame;
}

type Camera = {
  /** Puts a label before the camera, for the next time that it is opened. Until then it sees blank paper. */
  holdUp(text: string, options: WriterOptions): Promise<void>;
};

/** Tests in a browser whose camera is allowed and shows generated labels. */
export const test = base.extend<Camera, { cameraFile: string }>({
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'waybills-camera-'));
      await provide(join(folder, 'camera.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: async ({ launchOptions, cameraFile }, provide) => {
    const args = [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFile}`,
    ];
    await provide({ ...launchOptions, args });
  },
  holdUp: [
    async ({ cameraFile }, provide) => {
      // A camera that is still closing has the old file mapped, so each label is a new file under the same name.
      const show = (frame: Uint8Array): void => {
        rmSync(cameraFile, { force: true });
        writeFileSync(cameraFile, video(frame));
      };
      show(new Uint8Array(WIDTH * HEIGHT).fill(PAPER));
      await provide(async (text, options) => show(await label(text, options)));
    },
    { auto: true },
  ],
});
