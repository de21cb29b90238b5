import { readFile } from 'node:fs/promises';
import decodeQR from 'qr/decode.js';

import type { Phone } from './support/phone';

import { expect, test } from './support/fixtures';
import { createOrganisation } from './support/provider';

/** Presses the share button and returns the content of the QR code in the shared image. */
async function decodeSharedQrCode(phone: Phone, buttonName: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(buttonName),
  ]);
  const pngBytes = [...(await readFile(await download.path()))];
  const { height, pixelsJson, width } = await phone.page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return { height: image.height, pixelsJson: JSON.stringify([...data]), width: image.width };
  }, pngBytes);
  return decodeQR({ data: new Uint8Array(JSON.parse(pixelsJson)), height, width });
}

test('an invited worker signs in on a second phone with the shared QR code', async ({
  phone,
  phoneFactory,
}) => {
  await phone.signIn({ code: await createOrganisation() });
  await phone.openTab('Team');
  await phone.pressButton('Invite first member');
  await phone.fillField('Name', 'Ayşe Yıldız');
  await phone.fillField('Weekly target hours', '19,5');
  await phone.pressButton('Create sign-in code');
  const code = await decodeSharedQrCode(phone, 'Share');
  await expect(phone.getText(code).last()).toBeVisible();

  const workerPhone = await phoneFactory();
  await workerPhone.signIn({ code });
  await workerPhone.pressButton('Profile');

  await expect(workerPhone.getText('Ayşe Yıldız')).toBeVisible();
  await expect(workerPhone.getText('Care worker')).toBeVisible();
});

test('the QR code of a new site, shared in the dark theme, holds its token', async ({
  phone,
  provider,
}) => {
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.signIn(provider.manager);
  await phone.openTab('Team');
  await phone.pressButton('Add site');
  await phone.fillField('Name of the site', 'Büro Nord');
  await phone.pressButton('Use current location');
  await expect(phone.page.getByRole('textbox', { name: 'Coordinates' })).not.toBeEmpty();
  await phone.pressButton('Save');

  const qrToken = await decodeSharedQrCode(phone, 'Share for printing');

  expect(await provider.admin.callApi('GET /sites')).toMatchObject({
    items: [{ name: 'Büro Nord', qrToken, radiusM: 150 }],
  });
});
