import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime, pressButton, type User } from '@test/actions';
import { chooseCaseAction, renderCaseDetail, renderCases } from '@test/caseActions';
import {
  buildAppointment,
  buildCase,
  CASE_ID,
  MANAGER,
  OTHER_WORKER,
  WORKER,
} from '@test/factories';
import { runAndSettle } from '@test/renderApp';

async function openEditor(options = {}) {
  const app = await renderCaseDetail({ signedInAs: MANAGER, ...options });
  await chooseCaseAction(app.user, 'Edit case');
  return app;
}

function fillField(user: User, label: string, text: string) {
  return user.paste(screen.getByLabelText(label), text);
}

async function chooseOption(user: User, name: RegExp | string) {
  await user.press(screen.getByRole('radio', { name }));
}

async function fillNewCase() {
  const app = await renderCases({ cases: [], signedInAs: MANAGER });
  const { user } = app;
  await pressButton(user, 'New case');
  await fillField(user, 'Name', 'Familie Yılmaz');
  await fillField(user, 'Client reference', 'N-1');
  await pressButton(user, /^Type of help/);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sgb8_30');
  await pressButton(user, 'Done');
  await pressButton(user, /^Welfare office/);
  await chooseOption(user, 'Jugendamt Nord');
  await pressButton(user, /^Case lead/);
  await chooseOption(user, /Lena Brandt/);
  await pickDateTime(user, 'Start date', '2027-01-01');
  await pickDateTime(user, 'End date', '2027-06-30');
  await fillField(user, 'Hours per month', '19,5');
  await fillField(user, 'Hourly rate (€)', '62,50');
  return app;
}

/** Renames the case after a colleague has saved colleagueChanges. */
async function saveAfterColleague(colleagueChanges: object) {
  const app = await openEditor();
  await fillField(app.user, 'Name', 'Familie Nowak-Lenz');
  app.api.database.cases.set(CASE_ID, buildCase({ ...colleagueChanges, version: 2 }));
  await pressButton(app.user, 'Save case');
  return app;
}

it('opens a new case after saving it', async () => {
  const { user } = await fillNewCase();

  await pressButton(user, 'Save case');

  expect(screen.getByText('Youth mentoring (§ 30) · Jugendamt Nord')).toBeOnTheScreen();
  expect(screen.getByText('0:00 of 19:30 h')).toBeOnTheScreen();
});

it('creates one case when a save is repeated after a lost response', async () => {
  const { api, user } = await fillNewCase();
  api.failNextRequest('POST /cases', 'lostResponse');
  await pressButton(user, 'Save case');

  await pressButton(user, 'Save case');

  expect(api.database.cases.size).toBe(1);
});

it('names the missing details', async () => {
  const { user } = await renderCases({ signedInAs: MANAGER });
  await pressButton(user, 'New case');

  await pressButton(user, 'Save case');

  expect(screen.getByText('Please choose a type of help.')).toBeOnTheScreen();
  expect(screen.getByText('Please choose a case lead.')).toBeOnTheScreen();
});

it('clears an overlap error when the other period is shortened', async () => {
  const [period] = buildCase().approvalPeriods;
  const approvalPeriods = [period, { ...period, endDate: '2027-12-31', startDate: '2027-06-01' }];
  const { user } = await openEditor({ cases: [buildCase({ approvalPeriods })] });
  await pressButton(user, 'Save case');
  expect(screen.getByText(/belongs to another period/)).toBeOnTheScreen();

  await pressButton(user, 'End date: 30 Jun 2027');
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-05-31'),
  );

  expect(screen.queryByText(/belongs to another period/)).toBeNull();
});

it('keeps the id of a goal when the goal above it is removed', async () => {
  const goals = [
    { achieved: false, id: 'school', text: 'School' },
    { achieved: false, id: 'sport', text: 'Sport' },
  ];
  const { api, user } = await openEditor({ cases: [buildCase({ goals })] });

  await pressButton(user, 'Remove goal 1');
  await pressButton(user, 'Save case');

  expect(api.database.cases.get(CASE_ID).goals).toEqual([goals[1]]);
});

it('names only the removed worker’s undocumented visits before unassigning', async () => {
  const { api, user } = await openEditor({
    appointments: [buildAppointment(), buildAppointment({ workerId: OTHER_WORKER.id })],
  });
  await pressButton(user, /^Assigned workers/);
  await user.press(screen.getByRole('checkbox', { name: /Tarek Haddad/ }));
  await pressButton(user, 'Done');
  await pressButton(user, 'Save case');
  expect(await screen.findByText(/^One visit is still undocumented/)).toBeOnTheScreen();

  await pressButton(user, 'Remove and save');

  expect(api.database.cases.get(CASE_ID).assignedWorkerIds).toEqual([WORKER.id]);
});

it('counts the removed worker’s planned visits before unassigning', async () => {
  const futureSpan = { end: '2027-06-01T11:00:00Z', start: '2027-06-01T10:00:00Z' };
  const { user } = await openEditor({
    appointments: [
      buildAppointment(futureSpan),
      buildAppointment({ ...futureSpan, workerId: OTHER_WORKER.id }),
    ],
  });
  await pressButton(user, /^Assigned workers/);
  await user.press(screen.getByRole('checkbox', { name: /Tarek Haddad/ }));
  await pressButton(user, 'Done');

  await pressButton(user, 'Save case');

  expect(await screen.findByText(/^1 planned visit will have no care worker/)).toBeOnTheScreen();
});

it('shows a colleague’s change and saves it together with the own one', async () => {
  const { api, user } = await saveAfterColleague({ clientRef: 'N-99' });
  expect(screen.getByText('N-99')).toBeOnTheScreen();

  await pressButton(user, 'Combine changes');
  await pressButton(user, 'Save case');

  expect(api.database.cases.get(CASE_ID)).toMatchObject({
    clientRef: 'N-99',
    name: 'Familie Nowak-Lenz',
  });
});

it.each([
  ['Keep mine', 'Familie Nowak-Lenz'],
  ['Keep saved', 'Familie Novak'],
])('waits for "%s" where both changed the name', async (choice, expectedName) => {
  const { api, user } = await saveAfterColleague({ name: 'Familie Novak' });
  expect(screen.getByRole('button', { name: 'Combine changes' })).toBeDisabled();

  await chooseOption(user, choice);
  await pressButton(user, 'Combine changes');
  await pressButton(user, 'Save case');

  expect(api.database.cases.get(CASE_ID)).toMatchObject({ name: expectedName, version: 3 });
});

it('does not overwrite a colleague’s change after the conflict is dismissed', async () => {
  const { api, user } = await saveAfterColleague({ clientRef: 'N-99' });
  await pressButton(user, 'Close');

  await pressButton(user, 'Save case');

  expect(api.database.cases.get(CASE_ID).version).toBe(2);
  expect(screen.getByText('This case has changed')).toBeOnTheScreen();
});

it('asks before combined but unsaved input is discarded', async () => {
  const { user } = await saveAfterColleague({ clientRef: 'N-99' });
  await pressButton(user, 'Combine changes');

  await pressButton(user, 'Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
