// Chromium's fake camera, which films whatever picture a test holds up to it.
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { CHROMIUM } from './browser.js';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOR = 128;

// One for each worker. Chromium reads it when the camera starts.
const VIDEO = join(tmpdir(), `dropcare-camera-${process.pid}.y4m`);

/** For `test.use`. */
export const FAKE_CAMERA = {
  launchOptions: {
    ...CHROMIUM,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO}`],
  },
};

export const CAMERA_ALLOWED = { permissions: ['camera'] };

/** Makes a picture the camera's only frame, from the next time that it starts. */
export async function holdUp(picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(VIDEO, [header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOR)]);
}

export const putDown = () => rm(VIDEO, { force: true });
