import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@test/actions';
import { Refusal } from '@test/fakeApi/request';
import { renderSettings } from '@test/renderTeam';

it('changes the state after it names the effect on time accounts', async () => {
  const { user } = await renderSettings();

  await pressButton(user, /^Federal state/);
  await user.press(screen.getByRole('radio', { name: 'Bavaria' }));
  expect(screen.getByText(/All time accounts are recalculated/)).toBeOnTheScreen();
  await pressButton(user, 'Change');

  expect(screen.getByLabelText('Federal state: Bavaria')).toBeOnTheScreen();
});

it('changes the break rule', async () => {
  const { user } = await renderSettings();

  await pressButton(user, /^Break after 6 hours/);
  await user.press(screen.getByRole('radio', { name: '45 min' }));
  await pressButton(user, 'Change');

  expect(screen.getByLabelText('Break after 6 hours: 45 min')).toBeOnTheScreen();
});

it('marks the provider details as incomplete until an invoice has what it needs', async () => {
  const { user } = await renderSettings();

  await pressButton(user, /Incomplete – needed for invoices/);
  await fillFields(user, {
    Address: 'Lindenallee 12\n44135 Dortmund',
    IBAN: 'DE89 3704 0044 0532 0130 00',
    'Tax number': '314/5702/1234',
  });
  await pressButton(user, 'Save');

  expect(screen.getByText('Shown on your invoices')).toBeOnTheScreen();
});

it('keeps a refused IBAN and names the cause', async () => {
  const { api, user } = await renderSettings();
  api.setRoute('PATCH /organisation', () => {
    throw new Refusal(422, 'invalid_iban');
  });

  await pressButton(user, /^Provider details/);
  await fillFields(user, { IBAN: 'DE00 1234' });
  await pressButton(user, 'Save');

  expect(screen.getByText(/This IBAN is not valid/)).toBeOnTheScreen();
  expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('DE00 1234');
});
