import { screen } from '@testing-library/react-native';

import { pickDateTime, pressButton } from '@test/actions';
import { WORKER } from '@test/factories';
import { buildWorkSession } from '@test/fakeApi/clockRoutes';
import { Refusal } from '@test/fakeApi/request';
import { renderTimeTab } from '@test/renderTimeTab';

const SESSION = buildWorkSession({
  date: '2027-01-12',
  end: '2027-01-12T15:00:00Z',
  start: '2027-01-12T07:00:00Z',
});

async function openSessionEditor() {
  const app = await renderTimeTab({ sessions: [SESSION] });
  await pressButton(app.user, 'All days');
  await pressButton(app.user, /Tue, 12 Jan/);
  await pressButton(app.user, /08:00–16:00/);
  return app;
}

it('adds a session that ends after midnight', async () => {
  const { clockServer, user } = await renderTimeTab();
  await pressButton(user, 'All days');
  await pressButton(user, 'Add working time');
  await pickDateTime(user, 'Date', '2027-01-11');
  await pickDateTime(user, 'Start', '21:45');
  await pickDateTime(user, 'End', '00:30');
  await user.paste(screen.getByLabelText('Reason'), 'Emergency visit');

  await pressButton(user, 'Save');

  expect(clockServer.corrections).toMatchObject([
    { end: '2027-01-11T23:30:00.000Z', start: '2027-01-11T20:45:00.000Z', userId: WORKER.id },
  ]);
});

it('requires a reason for a correction', async () => {
  const { clockServer, user } = await openSessionEditor();

  await pressButton(user, 'Save');

  expect(screen.getByText('Please give a reason.')).toBeOnTheScreen();
  expect(clockServer.corrections).toEqual([]);
});

it('shows an error only while a break lies outside the session', async () => {
  const { user } = await openSessionEditor();
  await pressButton(user, 'Add break');
  await pickDateTime(user, 'Break start', '15:45');
  await pickDateTime(user, 'Break end', '16:15');
  await pressButton(user, 'Save');
  expect(screen.getByText(/Breaks must lie between start and end/)).toBeOnTheScreen();

  await pickDateTime(user, 'End', '17:00');

  expect(screen.queryByText(/Breaks must lie between start and end/)).toBeNull();
});

it('keeps the input when the server refuses a correction', async () => {
  const { api, user } = await openSessionEditor();
  api.setRoute('PUT /work-sessions/{id}', () => {
    throw new Refusal(422, 'session_overlap');
  });
  await user.paste(screen.getByLabelText('Reason'), 'Started earlier');

  await pressButton(user, 'Save');

  expect(screen.getByText('This overlaps other recorded working time.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Started earlier');
});

it('removes a session with a reason', async () => {
  const { clockServer, user } = await openSessionEditor();
  await user.paste(screen.getByLabelText('Reason'), 'Wrong day');

  await pressButton(user, 'Remove working time');
  await pressButton(user, 'Remove');

  expect(clockServer.corrections).toEqual([{ id: SESSION.id, reason: 'Wrong day' }]);
  expect(screen.getByText('Nothing was recorded in January.')).toBeOnTheScreen();
});
