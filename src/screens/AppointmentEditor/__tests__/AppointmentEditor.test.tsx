import { screen } from '@testing-library/react-native';

import { pickDateTime, pressButton, selectOption } from '@test/actions';
import { buildAppointment, MANAGER, WORKER } from '@test/factories';
import { renderApp, runAndSettle } from '@test/renderApp';

function listSavedAppointments(api) {
  return [...api.database.appointments.values()];
}

it('shows a visit planned offline as pending', async () => {
  const { phone, user } = await renderApp();
  await runAndSettle(() => phone.setConnected(false));
  await pressButton(user, 'Plan a visit');

  await pressButton(user, 'Save visit');

  expect(screen.getByRole('button', { name: '14:00' })).toHaveTextContent(/Familie Nowak.*Pending/);
});

it('sends one appointment for each week of a series', async () => {
  const { api, user } = await renderApp();
  await pressButton(user, 'Plan a visit');
  await user.press(screen.getByRole('switch', { name: 'Repeat weekly' }));
  await pickDateTime(user, 'Repeat until', '2027-01-21');

  await pressButton(user, 'Save visit');

  expect(listSavedAppointments(api)).toMatchObject([
    { start: '2027-01-14T13:00:00.000Z' },
    { start: '2027-01-21T13:00:00.000Z' },
  ]);
});

it('plans a visit for the worker that a manager chooses', async () => {
  const { api, user } = await renderApp({ signedInAs: MANAGER });
  await pressButton(user, 'Plan a visit');
  await selectOption(user, 'Care worker', /Lena Brandt/);

  await pressButton(user, 'Save visit');

  expect(listSavedAppointments(api)).toMatchObject([{ workerId: WORKER.id }]);
});

it('moves a visit and keeps its duration', async () => {
  const { api, user } = await renderApp({ appointments: [buildAppointment()] });
  await pressButton(user, 'Move or cancel the 11:00 visit');
  await pressButton(user, 'Move or change visit');
  await pickDateTime(user, 'Date', '2027-01-18');

  await pressButton(user, 'Save visit');

  expect(listSavedAppointments(api)).toMatchObject([
    { end: '2027-01-18T11:15:00.000Z', start: '2027-01-18T10:00:00.000Z' },
  ]);
});

it.each([
  ['Mark as cancelled', 'cancelled'],
  ['Mark as not met', 'notMet'],
])('sends "%s" as cancellation %s after a confirmation', async (label, cancellation) => {
  const { api, user } = await renderApp({ appointments: [buildAppointment()] });
  await pressButton(user, 'Move or cancel the 11:00 visit');
  await pressButton(user, label);

  await pressButton(user, label);

  expect(listSavedAppointments(api)).toMatchObject([{ cancellation }]);
});

it('restores a cancelled visit', async () => {
  const { user } = await renderApp({
    appointments: [buildAppointment({ cancellation: 'cancelled' })],
  });
  await pressButton(user, /Cancelled/);

  await pressButton(user, 'Restore visit');

  expect(screen.getByText('Documentation open')).toBeOnTheScreen();
});
