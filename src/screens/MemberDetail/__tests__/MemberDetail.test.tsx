import { screen } from '@testing-library/react-native';

import { fillFields, pickDateTime, pressButton, type User } from '@test/actions';
import { ADMIN, CASE_ID, MANAGER, WORKER } from '@test/factories';
import { SIGN_IN_CODE } from '@test/fakeApi/managementRoutes';
import { Refusal } from '@test/fakeApi/request';
import { renderTeam } from '@test/renderTeam';

const FULL_TIME_TARGET = {
  id: 'target',
  validFrom: '2026-09-01',
  weeklyMinutes: 2340,
  workdays: [1, 2, 3, 4, 5],
};

async function renderMember({ fields = {}, member = WORKER, signedInAs = ADMIN } = {}) {
  const app = await renderTeam({ memberFields: { [member.id]: fields }, signedInAs });
  await pressButton(app.user, new RegExp(member.displayName));
  return app;
}

async function changeRole(user: User, role: RegExp) {
  await pressButton(user, /^Role/);
  await user.press(screen.getByRole('radio', { name: role }));
  await pressButton(user, 'Change role');
}

it('shows the documented hours, the worked hours and the balance', async () => {
  await renderMember({ fields: { minutes: 1110 } });

  expect(screen.getByText('18:30 h')).toBeOnTheScreen();
  expect(await screen.findByText('50:00 h')).toBeOnTheScreen();
  expect(screen.getByText('Balance +2:45 h')).toBeOnTheScreen();
});

it('adds a dated target with its workdays beside the earlier one', async () => {
  const { user } = await renderMember({ fields: { targets: [FULL_TIME_TARGET] } });

  await pressButton(user, 'Change');
  await fillFields(user, { 'Weekly target hours': '24' });
  await user.press(screen.getByRole('checkbox', { name: 'Fri' }));
  await pickDateTime(user, 'Valid from', '2027-04-01');
  await pressButton(user, 'Save');

  expect(screen.getByText('24:00 h a week')).toBeOnTheScreen();
  expect(screen.getByText('From 1 Apr 2027 Mon, Tue, Wed, Thu')).toBeOnTheScreen();
  expect(screen.getByText('39:00 h a week')).toBeOnTheScreen();
});

it('proposes the day of the first sign-in for a first target', async () => {
  const { user } = await renderMember({ fields: { firstSignedInAt: '2026-08-31T22:30:00Z' } });

  await pressButton(user, /^Set target hours/);

  expect(screen.getByLabelText('Valid from: 1 Sep 2026')).toBeOnTheScreen();
});

it('removes a target after a confirmation', async () => {
  const { user } = await renderMember({ fields: { targets: [FULL_TIME_TARGET] } });

  await pressButton(user, /^Remove target/);
  await pressButton(user, 'Remove');

  expect(screen.getByText('Set target hours')).toBeOnTheScreen();
});

it('saves the cost rate', async () => {
  const { user } = await renderMember();

  await pressButton(user, /^Cost rate/);
  await fillFields(user, { 'Cost rate in € per hour': '31,5' });
  await pressButton(user, 'Save');

  expect(screen.getByText('€31.50 an hour')).toBeOnTheScreen();
});

it('keeps the cost rate when only the name changes', async () => {
  const { user } = await renderMember({ fields: { hourlyRateCents: 3150 } });

  await pressButton(user, 'Edit member');
  await fillFields(user, { Name: 'Lena Sommer' });
  await pressButton(user, 'Save');

  expect(screen.getByText('Lena Sommer')).toBeOnTheScreen();
  expect(screen.getByText('€31.50 an hour')).toBeOnTheScreen();
});

it('shows the sign-in code that a promotion to admin returns', async () => {
  const { user } = await renderMember();

  await changeRole(user, /^Admin/);

  expect(screen.getByText(SIGN_IN_CODE)).toBeOnTheScreen();
});

it('says why the last admin cannot be demoted', async () => {
  const { api, user } = await renderMember({ member: ADMIN });
  api.setRoute('PUT /members/{id}/role', () => {
    throw new Refusal(422, 'last_admin');
  });

  await changeRole(user, /^Manager/);

  expect(screen.getByText(/Another admin must be signed in first/)).toBeOnTheScreen();
});

it('offers a manager no role change', async () => {
  await renderMember({ signedInAs: MANAGER });

  expect(screen.getByText('New sign-in code')).toBeOnTheScreen();
  expect(screen.queryByText('Role')).not.toBeOnTheScreen();
});

it('offers a manager no action on an admin', async () => {
  await renderMember({ member: ADMIN, signedInAs: MANAGER });

  expect(screen.getByText(/Only an admin can change/)).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /sign-in code|Deactivate|Edit|target|Cost rate/ }),
  ).toEqual([]);
});

it('warns of the sign-out before it issues a new code', async () => {
  const { user } = await renderMember();

  await pressButton(user, /^New sign-in code/);
  expect(screen.getByText(/Lena Brandt is signed out on every phone/)).toBeOnTheScreen();
  await pressButton(user, 'Create code');

  expect(screen.getByText(SIGN_IN_CODE)).toBeOnTheScreen();
});

it('names the undocumented visits before it deactivates', async () => {
  const { api, user } = await renderMember();
  api.setRoute('GET /members/{id}/undocumented-visits', () => ({
    items: [
      {
        appointmentId: 'visit',
        caseId: CASE_ID,
        caseName: 'Familie Nowak',
        start: '2027-01-11T15:00:00Z',
      },
    ],
  }));

  await pressButton(user, 'Deactivate');
  expect(
    screen.getByText(/1 visit is not documented.*Familie Nowak – Mon, 11 Jan, 16:00/),
  ).toBeOnTheScreen();
  await pressButton(user, 'Deactivate');

  expect(screen.getByText('Deactivated')).toBeOnTheScreen();
});

it('offers no deactivation when the undocumented visits fail to load', async () => {
  const { api, user } = await renderMember();
  api.failNextRequest(`GET /members/${WORKER.id}/undocumented-visits`, 'timeout');

  await pressButton(user, 'Deactivate');

  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.queryByText('Deactivate Lena Brandt?')).not.toBeOnTheScreen();
});

it('shows a new sign-in code for a reactivated member', async () => {
  const { user } = await renderMember({ fields: { active: false } });

  await pressButton(user, /^Reactivate/);
  await pressButton(user, 'Reactivate');

  expect(screen.getByText(SIGN_IN_CODE)).toBeOnTheScreen();
});
