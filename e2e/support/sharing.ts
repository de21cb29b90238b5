import { readFile } from 'node:fs/promises';
import decodeQR from 'qr/decode.js';

import type { Phone } from './phone';

/** Presses the share button and returns the shared file's content. */
export async function readSharedFile(phone: Phone, buttonName: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(buttonName),
  ]);
  return readFile(await download.path());
}

/** Presses the share button and returns the content of the QR code in the shared image. */
export async function decodeSharedQrCode(phone: Phone, buttonName: string) {
  const pngBytes = [...(await readSharedFile(phone, buttonName))];
  const { height, pixelsJson, width } = await phone.page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return { height: image.height, pixelsJson: JSON.stringify([...data]), width: image.width };
  }, pngBytes);
  return decodeQR({ data: new Uint8Array(JSON.parse(pixelsJson)), height, width });
}
