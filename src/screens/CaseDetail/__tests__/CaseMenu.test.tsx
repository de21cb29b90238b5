import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { chooseCaseAction, renderCaseDetail } from '@test/caseActions';
import { buildAppointment, CASE_ID, MANAGER, OTHER_WORKER } from '@test/factories';
import { advanceTime, runAndSettle } from '@test/renderApp';

it('is not offered to a worker', async () => {
  await renderCaseDetail();

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it.each(['Close case', 'Archive case'])(
  'names the undocumented visits before "%s"',
  async (action) => {
    const appointments = [
      buildAppointment({ workerId: OTHER_WORKER.id }),
      buildAppointment({ cancellation: 'cancelled' }),
      buildAppointment({ end: '2027-01-15T11:00:00Z', start: '2027-01-15T10:00:00Z' }),
    ];
    const { user } = await renderCaseDetail({ appointments, signedInAs: MANAGER });

    await chooseCaseAction(user, action);

    expect(screen.getByText(/^One visit is still undocumented/)).toBeOnTheScreen();
    expect(screen.getByText('Today, 11:00')).toBeOnTheScreen();
    expect(screen.getByText('Tarek Haddad')).toBeOnTheScreen();
  },
);

it('does not offer closing while the visits cannot be checked', async () => {
  const { api, user } = await renderCaseDetail({ signedInAs: MANAGER });
  api.failNextRequest(`GET /cases/${CASE_ID}/appointments`, 503);
  api.failNextRequest(`GET /cases/${CASE_ID}/appointments`, 503);

  await chooseCaseAction(user, 'Close case');
  await advanceTime(2000);

  expect(screen.getByText('Could not check for undocumented visits.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close case' })).toBeNull();
});

it('says offline that closing needs a connection', async () => {
  const { phone, user } = await renderCaseDetail({ signedInAs: MANAGER });
  await runAndSettle(() => phone.setConnected(false));

  await chooseCaseAction(user, 'Close case');

  expect(screen.getByText('You are offline. This needs a connection.')).toBeOnTheScreen();
});

it('offers no new entry between closing and reopening', async () => {
  const { user } = await renderCaseDetail({ signedInAs: MANAGER });
  await chooseCaseAction(user, 'Close case');
  await pressButton(user, 'Close case');
  expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();

  await chooseCaseAction(user, 'Reopen case');
  await pressButton(user, 'Reopen case');

  expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
});

it('shows an archived case as read-only', async () => {
  const { user } = await renderCaseDetail({ signedInAs: MANAGER });
  await chooseCaseAction(user, 'Archive case');
  await pressButton(user, 'Archive case');
  expect(screen.getByText(/^Archived\. This case is read-only/)).toBeOnTheScreen();

  await pressButton(user, 'More actions');

  expect(screen.queryByRole('button', { name: 'Edit case' })).toBeNull();
});

it('keeps syncs in the access log behind a filter', async () => {
  const { api, user } = await renderCaseDetail({ signedInAs: MANAGER });
  const sync = {
    action: 'sync',
    at: '2027-01-14T08:00:00Z',
    displayName: 'Lena Brandt',
    id: 'access',
    receivedAt: null,
  };
  api.setRoute('GET /cases/{id}/access-log', ({ query }) => ({
    items: query.includeSync ? [sync] : [],
    nextCursor: null,
  }));
  await chooseCaseAction(user, 'Access log');
  expect(screen.queryByText('Synced to phone')).toBeNull();

  await user.press(screen.getByRole('checkbox', { name: 'Show automatic syncs' }));

  expect(await screen.findByText('Synced to phone')).toBeOnTheScreen();
});
