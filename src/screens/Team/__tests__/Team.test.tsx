import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';

import { fillFields, pressButton, type User } from '@test/actions';
import { ADMIN, MANAGER, OTHER_WORKER, WORKER } from '@test/factories';
import { SIGN_IN_CODE } from '@test/fakeApi/managementRoutes';
import { runAndSettle } from '@test/renderApp';
import { renderTeam } from '@test/renderTeam';

async function submitInvite(user: User, weeklyHours = '') {
  await pressButton(user, 'Invite');
  await fillFields(user, { Name: 'Ayşe Yıldız', 'Weekly target hours': weeklyHours });
  await pressButton(user, 'Create sign-in code');
}

it('lists a member with the hours and absences of the month', async () => {
  const absence = {
    from: '2027-01-18',
    id: 'absence',
    kind: 'vacation' as const,
    to: '2027-01-22',
    userId: WORKER.id,
  };

  await renderTeam({ memberFields: { [WORKER.id]: { absences: [absence], minutes: 1110 } } });

  expect(screen.getByRole('button', { name: /Lena Brandt/ })).toHaveTextContent(
    /18:30 h.*Vacation · 18 Jan – 22 Jan/,
  );
});

it('marks a pending invite whose code has expired', async () => {
  await renderTeam({ memberFields: { [WORKER.id]: { firstSignedInAt: null } } });

  expect(screen.getByText('Pending invites')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Lena Brandt/ })).toHaveTextContent(/Code expired/);
});

it('points the only member of an organisation to the first invite', async () => {
  const { api, user } = await renderTeam();
  for (const { id } of [MANAGER, OTHER_WORKER, WORKER]) {
    api.database.members.delete(id);
  }

  await pressButton(user, 'Previous month');
  await pressButton(user, 'Invite first member');

  expect(screen.getByText('Invite a member')).toBeOnTheScreen();
});

it('shows the QR code, the typed code and the expiry of a new invite', async () => {
  const { user } = await renderTeam();

  await submitInvite(user);

  expect(screen.getByLabelText('Sign-in QR code for Ayşe Yıldız')).toBeOnTheScreen();
  expect(screen.getByText(SIGN_IN_CODE)).toBeOnTheScreen();
  expect(screen.getByText('Works once, until Thu, 21 Jan, 13:12')).toBeOnTheScreen();
});

it('stores the invited member on the phone, but not the sign-in code', async () => {
  const { phone, user } = await renderTeam();

  await submitInvite(user);

  const storedText = inspect([phone.encryptedStorage, phone.plainStorage], {
    depth: null,
    maxStringLength: null,
  });
  expect(storedText).toContain('member-4');
  expect(storedText).not.toContain(SIGN_IN_CODE);
});

it('gives the invited member the typed weekly target', async () => {
  const { user } = await renderTeam();

  await submitInvite(user, '19,5');
  await pressButton(user, 'Done');
  await pressButton(user, /Ayşe Yıldız/);

  expect(screen.getByText('19:30 h a week')).toBeOnTheScreen();
});

it('names the ambiguity of 19.30 hours and sends nothing', async () => {
  const { api, user } = await renderTeam();

  await submitInvite(user, '19.30');

  expect(screen.getByText(/Unclear whether these are minutes or decimals/)).toBeOnTheScreen();
  expect(api.requestLines).not.toContain('POST /invites');
});

it('keeps the input of an invite that did not reach the server', async () => {
  const { api, user } = await renderTeam();
  api.failNextRequest('POST /invites', 'timeout');

  await submitInvite(user);

  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ayşe Yıldız');
});

it('points to the account that an invite with a lost response created', async () => {
  const { api, user } = await renderTeam();
  api.failNextRequest('POST /invites', 'lostResponse');

  await submitInvite(user);

  expect(await screen.findByText(/Ayşe Yıldız already has an account/)).toBeOnTheScreen();
});

it('says offline that inviting needs a connection', async () => {
  const { phone, user } = await renderTeam();
  await pressButton(user, 'Invite');

  await runAndSettle(() => phone.setConnected(false));

  expect(screen.getByText('You are offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create sign-in code' })).toBeDisabled();
});

it.each([
  { expectedCount: 1, signedInAs: ADMIN },
  { expectedCount: 0, signedInAs: MANAGER },
])(
  'offers $expectedCount admin option in the invite form of role $signedInAs.role',
  async ({ expectedCount, signedInAs }) => {
    const { user } = await renderTeam({ signedInAs });

    await pressButton(user, 'Invite');

    expect(screen.queryAllByRole('radio', { name: 'Admin' })).toHaveLength(expectedCount);
  },
);
