import type { Phone } from './support/phone';

import { expect, test } from './support/fixtures';
import { createOrganisation } from './support/provider';
import { decodeSharedQrCode } from './support/sharing';

/** Returns the content of the site's printed QR code. */
async function addFirstSite(phone: Phone) {
  await phone.openTab('Team');
  await phone.pressButton('Add site');
  await phone.fillField('Name of the site', 'Büro Nord');
  await phone.pressButton('Use current location');
  await expect(phone.page.getByRole('textbox', { name: 'Coordinates' })).not.toBeEmpty();
  await phone.pressButton('Save');
  const qrToken = await decodeSharedQrCode(phone, 'Share for printing');
  await phone.pressButton('Back');
  return qrToken;
}

/** Returns the content of the shared sign-in QR code. */
async function inviteFirstWorker(phone: Phone) {
  await phone.pressButton('Invite first member');
  await phone.fillField('Name', 'Ayşe Yıldız');
  await phone.fillField('Weekly target hours', '19,5');
  await phone.pressButton('Create sign-in code');
  const code = await decodeSharedQrCode(phone, 'Share');
  await expect(phone.getText(code).last()).toBeVisible();
  await phone.pressButton('Done');
  return code;
}

async function createFirstCase(phone: Phone) {
  await phone.openTab('Today');
  // The office field opens its form only once the list is known to be empty.
  await Promise.all([
    phone.page.waitForResponse('**/welfare-offices'),
    phone.pressButton('Create a case'),
  ]);
  await phone.fillField('Name', 'Familie Nowak');
  await phone.fillField('Client reference', 'N-51.3-0388');
  await phone.page
    .getByRole('combobox', { name: 'Type of help' })
    .selectOption('Family support (§ 31)');
  await phone.pressButton(/^Welfare office/);
  await phone.fillField('Name of the office', 'Jugendamt Nord');
  await phone.pressButton('Save');
  await phone.pressButton(/^Case lead/);
  await phone.selectOption('Ayşe Yıldız');
  await phone.pickDateTime('Start date', '2020-01-01');
  await phone.pickDateTime('End date', '2098-12-31');
  await phone.fillField('Hours per month', '20');
  await phone.fillField('Hourly rate (€)', '62,50');
  await phone.pressButton('Save case');
  await expect(phone.getText('No entries yet')).toBeVisible();
}

async function clockInAtSite(phone: Phone, qrToken: string) {
  await phone.pressButton(/Not clocked in/);
  await phone.pressButton('Scan site QR');
  await phone.scanCode(qrToken);
  await phone.openTab('Today');
  await expect(phone.getButton(/Clocked in since/)).toBeVisible();
}

async function planAndDocumentVisit(phone: Phone) {
  await phone.pressButton('Plan a visit');
  await phone.pressButton('Save visit');
  await phone.pressButton(/Documentation open/);
  await phone.fillField('What happened?', 'Got to know the family.');
  await phone.pressButton('Save entry');
  await expect(phone.getButton(/Got to know the family/)).toBeVisible();
  await phone.pressButton('Back');
}

test('a new organisation follows the empty states to its first documented visit', async ({
  phone: adminPhone,
  phoneFactory,
}) => {
  await adminPhone.signIn({ code: await createOrganisation() });
  const qrToken = await addFirstSite(adminPhone);
  const code = await inviteFirstWorker(adminPhone);
  await createFirstCase(adminPhone);

  const workerPhone = await phoneFactory();
  await workerPhone.signIn({ code });
  await clockInAtSite(workerPhone, qrToken);
  await planAndDocumentVisit(workerPhone);

  await expect(workerPhone.getButton(/Familie Nowak.*Documented/)).toBeVisible();
  await expect(workerPhone.getButton('All synced')).toBeVisible();
  await expect(adminPhone.getButton(/Ayşe Yıldız.*Got to know the family/)).toBeVisible();
  await expect(adminPhone.getText('1:00 of 20:00 h')).toBeVisible();
});
