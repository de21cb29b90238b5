import { expect, test } from './support/fixtures';

test('check 1: a scanned invite starts a session once and is then refused', async ({
  phone,
  phoneFactory,
  provider,
}) => {
  await phone.scanCode(provider.worker.code);
  await phone.pressButton('Enable face unlock');
  await expect(phone.getText('No appointments today')).toBeVisible();

  const secondPhone = await phoneFactory();
  await secondPhone.scanCode(provider.worker.code);

  await expect(
    secondPhone.getText('Code invalid or expired – ask your manager for a new one'),
  ).toBeVisible();
});

test('check 12: returning from the background shows Unlock before any data', async ({
  phone,
  provider,
}) => {
  await provider.planAppointment();
  await phone.signIn(provider.worker);
  await expect(phone.getButton(/Documentation open/)).toBeVisible();

  await phone.setState({ appStatus: 'background', unlockResult: 'cancelled' });
  // Locked while still in the background, so the first frame after the return has no data.
  await expect(phone.getText('Fallnah is locked')).toBeVisible();
  await phone.setState({ appStatus: 'active' });

  await expect(phone.getText('Fallnah is locked')).toBeVisible();
  await expect(phone.getButton(/Documentation open/)).toHaveCount(0);

  await phone.setState({ unlockResult: 'success' });
  await phone.pressButton('Unlock');

  await expect(phone.getButton(/Documentation open/)).toBeVisible();
});
