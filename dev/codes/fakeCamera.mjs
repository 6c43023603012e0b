import { writeFile } from 'node:fs/promises';

import QRCode from 'qrcode';

const FRAME_SIZE = 480;
const PIXELS_PER_MODULE = 6;
const QUIET_ZONE_MODULE_COUNT = 4;
const LUMA = { black: 16, background: 70, white: 235 };
const NEUTRAL_CHROMA = 128;

function drawSquare(frame, { top, left, size, luma }) {
  for (let row = top; row < top + size; row += 1) {
    frame.fill(luma, row * FRAME_SIZE + left, row * FRAME_SIZE + left + size);
  }
}

function drawQrCode(frame, text) {
  const { modules } = QRCode.create(text);
  const offset = (FRAME_SIZE - modules.size * PIXELS_PER_MODULE) / 2;
  const cardOffset = offset - QUIET_ZONE_MODULE_COUNT * PIXELS_PER_MODULE;
  const cardSize = FRAME_SIZE - 2 * cardOffset;
  drawSquare(frame, { top: cardOffset, left: cardOffset, size: cardSize, luma: LUMA.white });

  modules.data.forEach((isDark, index) => {
    drawSquare(frame, {
      top: offset + Math.floor(index / modules.size) * PIXELS_PER_MODULE,
      left: offset + (index % modules.size) * PIXELS_PER_MODULE,
      size: PIXELS_PER_MODULE,
      luma: isDark ? LUMA.black : LUMA.white,
    });
  });
}

/** Returns a YUV4MPEG2 video of one frame: a gray background, with a QR code if `text` is given. */
function createVideo(text) {
  const lumaPlane = Buffer.alloc(FRAME_SIZE ** 2, LUMA.background);
  if (text) drawQrCode(lumaPlane, text);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    lumaPlane,
    Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA),
  ]);
}

/**
 * Creates a video file that Chromium plays as its camera. Chromium reads the file again for every
 * frame, so overwriting it in place changes what a running camera sees.
 */
export async function createFakeCamera(videoPath) {
  await writeFile(videoPath, createVideo());

  return {
    chromiumArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    showCode: (text) => writeFile(videoPath, createVideo(text), { flag: 'r+' }),
    hideCode: () => writeFile(videoPath, createVideo(), { flag: 'r+' }),
  };
}
