import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressButton } from '@test/actions';
import { renderSettings, renderTeam } from '@test/renderTeam';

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

describe('in the case editor', () => {
  async function renderPicker() {
    const app = await renderTeam({ offices: [OFFICE] });
    await openTab(app.user, 'Cases');
    await pressButton(app.user, 'New case');
    await pressButton(app.user, /^Welfare office/);
    return app;
  }

  it('picks an office', async () => {
    const { user } = await renderPicker();

    await user.press(screen.getByRole('radio', { name: 'Jugendamt Nord' }));

    expect(screen.getByLabelText('Welfare office: Jugendamt Nord')).toBeOnTheScreen();
  });

  it('selects the office that is added from the picker', async () => {
    const { user } = await renderPicker();

    await pressButton(user, 'Add welfare office');
    await fillFields(user, { 'Name of the office': 'Jugendamt Süd' });
    await pressButton(user, 'Save');

    expect(screen.getByLabelText('Welfare office: Jugendamt Süd')).toBeOnTheScreen();
  });
});
