import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '@test/actions';
import { buildAppointment, CASE_ID, MANAGER } from '@test/factories';
import { renderApp, runAndSettle } from '@test/renderApp';

async function openCaseAppointments(appointments = []) {
  const app = await renderApp({ appointments, signedInAs: MANAGER });
  await runAndSettle(() => app.phone.openLink(`fallnah://cases/${CASE_ID}`));
  await pressButton(app.user, 'More actions');
  await pressButton(app.user, 'Appointments');
  return app;
}

it('lists a visit that a manager planned offline for a worker', async () => {
  const { phone, user } = await openCaseAppointments();
  await runAndSettle(() => phone.setConnected(false));
  await pressButton(user, 'Plan a visit');

  await pressButton(user, 'Save visit');

  expect(screen.getByRole('button', { name: '14:00' })).toHaveTextContent(/Lena Brandt.*Pending/);
});

it('does not mark an upcoming visit as open documentation', async () => {
  await openCaseAppointments([
    buildAppointment({ end: '2027-01-20T11:00:00Z', start: '2027-01-20T10:00:00Z' }),
  ]);

  expect(screen.getByRole('button', { name: /Wed, 20 Jan/ })).not.toHaveTextContent(
    /Documentation open/,
  );
});

it('opens the menu instead of the entry editor for the visit of another worker', async () => {
  const { user } = await openCaseAppointments([buildAppointment()]);
  await pressRadio(user, 'Past');

  await pressButton(user, /Documentation open/);

  expect(screen.getByRole('button', { name: 'Move or change visit' })).toBeOnTheScreen();
});
