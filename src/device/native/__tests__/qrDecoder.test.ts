import { renderSnapshot } from '@test/fakeCameraImage';

import { decodeSnapshot } from '../qrDecoder';

const SIGN_IN_CODE = '7K2M9-QX4TB-0HN8R-VW3CD';
const SITE_TOKEN = 'u3Jx_9aPq-Lk0ZtR7vYb2mNc5HdE8fGw1sOi4TjXyA6';

describe.each([SIGN_IN_CODE, SITE_TOKEN])('the code %s', (text) => {
  it.each([
    {},
    { rotationDegrees: 12 },
    { rotationDegrees: 45 },
    { rotationDegrees: 90 },
    { rotationDegrees: 200 },
    { blurRadiusPx: 5 },
    { blurRadiusPx: 4, rotationDegrees: 30 },
    { blurRadiusPx: 2, codeSizePx: 240, rotationDegrees: 8 },
    { codeSizePx: 700 },
  ])('is decoded from a snapshot with %j', async (distortion) => {
    const { snapshot } = renderSnapshot(text, distortion);

    expect(await decodeSnapshot(snapshot)).toBe(text);
  });
});

it('rejects a snapshot without a code', async () => {
  await expect(decodeSnapshot(renderSnapshot('').snapshot)).rejects.toThrow();
});

it.each([SIGN_IN_CODE, ''])('disposes of every image for the content %p', async (text) => {
  const { allocatedImages, snapshot } = renderSnapshot(text);

  await Promise.allSettled([decodeSnapshot(snapshot)]);

  expect(allocatedImages.size).toBe(0);
});
