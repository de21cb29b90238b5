import type { Image } from 'react-native-nitro-image';

import decodeQR from 'qr/decode.js';

const DECODE_SIZE_PX = 400;

/** Decodes the central square of snapshot and disposes of it. Rejects if it contains no code. */
export async function decodeSnapshot(snapshot: Image): Promise<string> {
  const side = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - side) / 2);
  const top = Math.floor((snapshot.height - side) / 2);
  let square: Image | undefined;
  let resized: Image | undefined;
  try {
    square = await snapshot.cropAsync(left, top, left + side, top + side);
    resized = await square.resizeAsync(DECODE_SIZE_PX, DECODE_SIZE_PX);
    const { buffer, height, width } = resized.toRawPixelData();
    return decodeQR({ data: new Uint8Array(buffer), height, width });
  } finally {
    for (const image of [resized, square, snapshot]) {
      image?.dispose();
    }
  }
}
