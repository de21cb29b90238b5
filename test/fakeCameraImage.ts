import encodeQR from 'qr';

const SNAPSHOT_WIDTH_PX = 720;
const SNAPSHOT_HEIGHT_PX = 960;
const DARK_LUMA = 60;
const LIGHT_LUMA = 190;
const BLUR_OFFSETS = [-1, -0.5, 0, 0.5, 1];

/** Implements the used methods of a nitro-image Image over getLuma(x, y). */
function createImage(width, height, getLuma, allocatedImages) {
  const image = {
    cropAsync: async (startX, startY, endX, endY) =>
      createImage(
        endX - startX,
        endY - startY,
        (x, y) => getLuma(x + startX, y + startY),
        allocatedImages,
      ),
    dispose: () => allocatedImages.delete(image),
    height,
    resizeAsync: async (newWidth, newHeight) =>
      createImage(
        newWidth,
        newHeight,
        (x, y) => getLuma((x * width) / newWidth, (y * height) / newHeight),
        allocatedImages,
      ),
    toRawPixelData() {
      const pixels = new Uint8Array(width * height * 4).fill(255);
      for (let index = 0; index < width * height; index += 1) {
        const x = index % width;
        pixels.fill(getLuma(x, (index - x) / width), index * 4, index * 4 + 3);
      }
      return { buffer: pixels.buffer, height, width };
    },
    width,
  };
  allocatedImages.add(image);
  return image;
}

/** Renders text as a centred, low-contrast QR code. Without text, the snapshot is blank. */
export function renderSnapshot(
  text,
  { blurRadiusPx = 0, codeSizePx = 420, rotationDegrees = 0 } = {},
) {
  const modules = text ? encodeQR(text, 'raw') : [];
  const modulesPerPixel = modules.length / codeSizePx;
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180) * modulesPerPixel;
  const sine = Math.sin((rotationDegrees * Math.PI) / 180) * modulesPerPixel;
  // Looking up a global is slow in Jest's sandbox, and sampleLuma runs millions of times.
  const { floor } = Math;

  function sampleLuma(x, y) {
    const column = floor(x * cosine + y * sine + modules.length / 2);
    const row = floor(y * cosine - x * sine + modules.length / 2);
    return row >= 0 && column >= 0 && modules[row]?.[column] ? DARK_LUMA : LIGHT_LUMA;
  }

  function getBlurredLuma(x, y) {
    let sum = 0;
    for (const offsetX of BLUR_OFFSETS) {
      for (const offsetY of BLUR_OFFSETS) {
        sum += sampleLuma(
          x - SNAPSHOT_WIDTH_PX / 2 + offsetX * blurRadiusPx,
          y - SNAPSHOT_HEIGHT_PX / 2 + offsetY * blurRadiusPx,
        );
      }
    }
    return sum / BLUR_OFFSETS.length ** 2;
  }

  const allocatedImages = new Set();
  const snapshot = createImage(
    SNAPSHOT_WIDTH_PX,
    SNAPSHOT_HEIGHT_PX,
    getBlurredLuma,
    allocatedImages,
  );
  return { allocatedImages, snapshot };
}
