import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { fillFields, renderSettings } from '@test/renderTeam';

const OFFICE = { address: null, email: null, id: 'office', name: 'Jugendamt Nord' };

async function renderOffices(offices = [OFFICE]) {
  const app = await renderSettings({ offices });
  await pressButton(app.user, /^Welfare offices/);
  return app;
}

it('adds the first office from the empty state', async () => {
  const { user } = await renderOffices([]);

  await pressButton(user, 'Add welfare office');
  await fillFields(user, { 'Name of the office': 'Jugendamt Süd' });
  await pressButton(user, 'Save');

  expect(screen.getByRole('button', { name: /Jugendamt Süd/ })).toBeOnTheScreen();
});

it('completes the missing address of an office', async () => {
  const { user } = await renderOffices();

  await pressButton(user, /Address missing/);
  await fillFields(user, { Address: 'Am Stadthaus 4\n44145 Dortmund' });
  await pressButton(user, 'Save');

  expect(screen.getByText('Am Stadthaus 4 44145 Dortmund')).toBeOnTheScreen();
});

it('keeps typed input when discarding it is cancelled', async () => {
  const { user } = await renderOffices();
  await pressButton(user, 'Add welfare office');
  await fillFields(user, { 'Name of the office': 'Jugendamt Süd' });

  await pressButton(user, 'Close');
  await pressButton(user, 'Cancel');

  expect(screen.getByLabelText('Name of the office')).toHaveDisplayValue('Jugendamt Süd');
});
