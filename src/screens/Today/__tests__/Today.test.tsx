import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '@test/actions';
import { buildAppointment, MANAGER } from '@test/factories';
import { advanceTime, renderApp, runAndSettle } from '@test/renderApp';

const tuesdayVisit = buildAppointment({
  end: '2027-01-12T15:30:00Z',
  place: 'Playground',
  start: '2027-01-12T14:00:00Z',
});
const fridayVisit = buildAppointment({
  end: '2027-01-15T09:00:00Z',
  place: 'School',
  start: '2027-01-15T08:00:00Z',
});

it('marks days with visits and with open documentation', async () => {
  await renderApp({ appointments: [tuesdayVisit, fridayVisit] });

  expect(screen.getByLabelText('Tuesday, 12 January, 1 visit, 1 still open')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday, 15 January, 1 visit')).toBeOnTheScreen();
});

it('shows only the appointments of the selected day', async () => {
  const { user } = await renderApp({ appointments: [tuesdayVisit, fridayVisit] });

  await pressRadio(user, /^Tuesday/);

  expect(screen.getByText('Playground')).toBeOnTheScreen();
  expect(screen.queryByText('School')).toBeNull();
});

it('returns to today from another week', async () => {
  const { user } = await renderApp();
  await pressButton(user, 'Next week');
  expect(screen.getByText('Thursday, 21 January')).toBeOnTheScreen();

  await pressButton(user, 'Back to today');

  expect(screen.getByText('Thursday, 14 January')).toBeOnTheScreen();
});

it('rolls over at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-14T22:59:55Z'));
  await renderApp({ appointments: [fridayVisit] });
  expect(screen.queryByText('School')).toBeNull();

  await advanceTime(5000);

  expect(screen.getByText('School')).toBeOnTheScreen();
});

it('resets the selected day on return to the app on a later day', async () => {
  const { phone, user } = await renderApp();
  await pressRadio(user, /^Tuesday/);
  await runAndSettle(() => phone.setAppStatus('background'));
  jest.setSystemTime(new Date('2027-01-15T07:00:00Z'));

  await runAndSettle(() => phone.setAppStatus('active'));

  expect(screen.getByText('Friday, 15 January')).toBeOnTheScreen();
});

it('names the next visit on a day without appointments', async () => {
  await renderApp({ appointments: [fridayVisit] });

  expect(
    screen.getByText('Everything is documented. Your next visit is tomorrow at 09:00.'),
  ).toBeOnTheScreen();
});

it('explains the empty day to a worker without cases', async () => {
  await renderApp({ cases: [] });

  expect(screen.getByText(/No active case is assigned to you/)).toBeOnTheScreen();
});

it('offers case creation to a manager without cases', async () => {
  await renderApp({ cases: [], signedInAs: MANAGER });

  expect(screen.getByRole('button', { name: 'Create a case' })).toBeOnTheScreen();
});
