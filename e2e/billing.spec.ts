import { expect, test } from './support/fixtures';
import { getBerlinTime } from './support/provider';

test.beforeEach(async ({ phone, provider }) => {
  await provider.admin.callApi('PATCH /organisation', {
    address: 'Lindenhofweg 18\n44147 Dortmund',
    iban: 'DE89370400440532013000',
    taxNumber: '317/5900/0000',
  });
  await provider.createEntry({
    date: getBerlinTime().minus({ months: 1 }).toISODate(),
    durationMinutes: 435,
  });
  await phone.signIn(provider.manager);
  await phone.openTab('Billing');
});

async function issueAndOpenInvoice(phone) {
  await phone.page.getByRole('switch', { name: 'Review Familie Nowak' }).click();
  await phone.pressButton('Create invoices');
  await phone.pressButton('Create 1 invoice');
  await phone.pressButton(/€453.13.*-0001/);
}

test('check 11: a partial payment makes the invoice of a reviewed case part paid', async ({
  phone,
  provider,
}) => {
  await issueAndOpenInvoice(phone);

  await phone.pressButton('Record payment');
  await phone.fillField('Amount in €', '400,00');
  await phone.pressButton('Save payment');

  await expect(phone.getText('Part paid')).toBeVisible();
  await expect(phone.getText('€53.13')).toBeVisible();
  const { items } = await provider.admin.callApi('GET /invoices');
  expect(items).toMatchObject([{ amountCents: 45_313, paidCents: 40_000, status: 'partPaid' }]);
});

test('the hours of a cancelled invoice return as an unreviewed line', async ({ phone }) => {
  await issueAndOpenInvoice(phone);

  await phone.pressButton('More actions');
  await phone.pressButton('Cancel invoice');
  await phone.fillField('Reason', 'Wrong rate');
  await phone.pressButton('Cancel invoice');
  await phone.pressButton('Issue cancellation');
  await expect(phone.getButton(/Cancelled by \d{4}-0002/)).toBeVisible();
  await phone.pressButton('Back');
  await phone.selectOption('To bill');

  await expect(phone.getText('7:15 h × €62.50')).toBeVisible();
  await expect(phone.getText('0 of 1 reviewed')).toBeVisible();
});
