import { expect, test } from './support/fixtures';
import { decodeSharedQrCode } from './support/sharing';

test('a new sign-in code signs the member’s phone out and signs it in again', async ({
  phone,
  phoneFactory,
  provider,
}) => {
  const workerPhone = await phoneFactory();
  await workerPhone.signIn(provider.worker);
  await phone.signIn(provider.manager);
  // The shared QR code must stay dark on white.
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.openTab('Team');
  await phone.pressButton(/Lena Brandt/);

  await phone.pressButton(/^New sign-in code/);
  await phone.pressButton('Create code');

  await expect(workerPhone.getText(/^You were signed out/)).toBeVisible();
  await workerPhone.signIn({ code: await decodeSharedQrCode(phone, 'Share') });
  await workerPhone.pressButton('Profile');
  await expect(workerPhone.getText('Lena Brandt')).toBeVisible();
});
