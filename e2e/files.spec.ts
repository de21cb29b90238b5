import { createHash } from 'node:crypto';

import type { Phone } from './support/phone';

import { expect, test } from './support/fixtures';
import { readSharedFile } from './support/sharing';

async function drawSignature({ page }: Phone) {
  const { x, y } = await page.getByTestId('signature-pad').boundingBox();
  await page.mouse.move(x + 40, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30);
  await page.mouse.move(x + 220, y + 100);
  await page.mouse.up();
}

test('check 6: signing stores a PDF and locks the included entries', async ({
  phone,
  provider,
}) => {
  const entry = await provider.createEntry({ text: 'Planned the week together.' });
  await phone.signIn(provider.manager);
  await phone.openCase();
  await phone.pressButton('Service record');
  await phone.pressButton('Get client’s signature');
  await phone.fillField('Name of the signer', 'Łucja Nowak');
  await phone.pressButton('Open signature pad');

  await drawSignature(phone);
  await phone.pressButton('Sign');
  await phone.pressButton('Done');
  await phone.pressButton('Unlock');

  await phone.pressButton('View PDF');
  await expect(phone.page.getByTestId('pdf-view')).toBeVisible();
  const pdf = await readSharedFile(phone, 'Share');
  expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
  const pdfSha256 = createHash('sha256').update(pdf).digest('hex');
  const { records } = await provider.admin.callApi(
    `GET /cases/${entry.caseId}/service-records/${entry.date.slice(0, 7)}`,
  );
  expect(records).toMatchObject([{ entryIds: [entry.id], pdfSha256, signerName: 'Łucja Nowak' }]);

  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton(/Planned the week together/);
  await expect(phone.getText(/part of a signed service record/)).toBeVisible();
  await expect(phone.getButton('Edit')).toBeHidden();
  await expect(
    provider.createEntry({ text: 'Changed after signing.', version: entry.version }, entry.id),
  ).rejects.toThrow('entry_locked');
});

test('a photo attached in flight mode survives a restart and uploads by itself', async ({
  phone,
  provider,
}) => {
  const { page } = phone;
  await phone.signIn(provider.worker);
  await phone.setState({ network: 'offline' });
  await phone.openCase();
  await phone.selectOption('Attachments');
  await phone.pressButton('Add attachment');
  const buffer = await page.screenshot();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.pressButton(/Take a photo/),
  ]);
  await chooser.setFiles({ buffer, mimeType: 'image/png', name: 'photo.png' });
  await phone.fillField('Caption', 'Letter from the school');
  await phone.pressButton('Attach');
  await page.reload();
  await phone.openCase();
  await phone.selectOption('Attachments');
  await expect(phone.getButton(/^Letter from the school/)).toContainText('Pending');

  await phone.setState({ network: 'online' });

  await phone.pressButton(/^Letter from the school.*Lena Brandt/);
  await expect(page.getByRole('img', { name: /^Foto-/ })).toBeVisible();
  const { items } = await provider.admin.callApi(`GET /cases/${provider.caseFile.id}/attachments`);
  expect(items).toMatchObject([{ caption: 'Letter from the school', kind: 'photo' }]);
});
