import { screen } from '@testing-library/react-native';

import { pressButton, typeEntryText, type User } from '@test/actions';
import { renderCaseDetail, renderCases } from '@test/caseActions';
import { buildApprovalPeriod, buildCase, buildEntry, CASE_ID, NOW, WORKER } from '@test/factories';
import { Refusal } from '@test/fakeApi/request';
import { advanceTime, renderApp, runAndSettle } from '@test/renderApp';

const GOAL = { achieved: false, id: 'goal', text: 'Attend school daily' };

async function openGoal(user: User) {
  await user.press(screen.getByRole('radio', { name: 'Goals' }));
  await pressButton(user, /Attend school daily/);
}

async function openCaseOffline(options = {}) {
  const app = await renderCases(options);
  await runAndSettle(() => app.phone.setConnected(false));
  await pressButton(app.user, /Familie Nowak/);
  return app;
}

async function showNovember(user: User) {
  await pressButton(user, 'Previous month');
  await pressButton(user, 'Previous month');
}

it('shows the hours of a month that the snapshot omits', async () => {
  const { user } = await renderCaseDetail({
    cases: [buildCase({ usedMinutesByMonth: { '2026-11': 1110 } })],
    snapshotFields: { cases: [buildCase()] },
  });

  await showNovember(user);

  expect(screen.getByText('18:30 of 20:00 h')).toBeOnTheScreen();
});

it('starts a closed case at the month of its closing', async () => {
  const { phone } = await renderApp({
    cases: [
      buildCase({
        closedAt: '2026-11-15T10:00:00Z',
        status: 'closed',
        usedMinutesByMonth: { '2026-11': 1110 },
      }),
    ],
  });

  await runAndSettle(() => phone.openLink(`fallnah://cases/${CASE_ID}`));

  expect(await screen.findByText('18:30 of 20:00 h')).toBeOnTheScreen();
});

it('shows no total offline for a month that is not cached', async () => {
  const { user } = await openCaseOffline({ entries: [buildEntry()] });

  await showNovember(user);

  expect(screen.getByText(/This is not on your phone yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/of 20:00 h/)).toBeNull();
});

it('warns that the approval ends soon', async () => {
  await renderCaseDetail({
    cases: [buildCase({ approvalPeriods: [buildApprovalPeriod({ endDate: '2027-01-31' })] })],
  });

  expect(screen.getByText('The approval ends on 31 Jan 2027.')).toBeOnTheScreen();
});

it('says offline that older entries are missing', async () => {
  await openCaseOffline({ entries: [buildEntry()] });

  expect(screen.getByText('Sorted the letters together.')).toBeOnTheScreen();
  expect(screen.getByText(/The rest of this list loads as soon as/)).toBeOnTheScreen();
});

it('retries an older page that failed to load', async () => {
  const { api, user } = await renderCases();
  const getOlderPage = jest.fn().mockRejectedValue(new Refusal(503, 'unavailable'));
  api.setRoute('GET /cases/{id}/entries', ({ query }) =>
    query.cursor ? getOlderPage() : { items: [buildEntry()], nextCursor: 'older' },
  );
  await pressButton(user, /Familie Nowak/);
  await pressButton(user, 'Load more');
  await advanceTime(2000);
  getOlderPage.mockResolvedValue({
    items: [buildEntry({ text: 'First visit' })],
    nextCursor: null,
  });

  await pressButton(user, 'Try again');

  expect(screen.getByText('First visit')).toBeOnTheScreen();
});

it('returns to the entries after a save from another segment', async () => {
  const { user } = await renderCaseDetail();
  await user.press(screen.getByRole('radio', { name: 'Goals' }));

  await pressButton(user, 'New entry');
  await typeEntryText(user, 'Home visit');
  await pressButton(user, 'Save entry');

  expect(screen.getByRole('button', { name: /Home visit/ })).toBeOnTheScreen();
});

it('lists only the linked entries under a goal', async () => {
  const { user } = await renderCaseDetail({
    cases: [buildCase({ goals: [GOAL] })],
    entries: [buildEntry({ goalId: GOAL.id, text: 'Linked' }), buildEntry({ text: 'Unlinked' })],
  });

  await openGoal(user);

  expect(screen.getByText('Linked')).toBeOnTheScreen();
  expect(screen.queryByText('Unlinked')).toBeNull();
});

it('lets the case lead mark a goal as achieved', async () => {
  const { user } = await renderCaseDetail({
    cases: [buildCase({ caseLeadId: WORKER.id, goals: [GOAL] })],
  });
  await openGoal(user);

  await user.press(screen.getByRole('switch', { name: 'Achieved' }));
  await pressButton(user, 'Back');

  expect(screen.getByRole('button', { name: /Attend school daily/ })).toHaveTextContent(/Achieved/);
});

it('shows another worker the goal’s state without a switch', async () => {
  const { user } = await renderCaseDetail({ cases: [buildCase({ goals: [GOAL] })] });

  await openGoal(user);

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('answers a worker’s link to an archived case with "No access" after the unlock', async () => {
  const { api, phone } = await renderApp({
    cases: [buildCase({ closedAt: NOW, status: 'archived' })],
  });
  await runAndSettle(() => phone.setAppStatus('background'));
  await runAndSettle(() => phone.openLink(`fallnah://cases/${CASE_ID}`));
  expect(api.requestLines).not.toContain(`GET /cases/${CASE_ID}`);

  await runAndSettle(() => phone.setAppStatus('active'));

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

it('hides a cached case once the server refuses it', async () => {
  const { api, user } = await renderCases({ entries: [buildEntry()] });
  api.database.cases.set(CASE_ID, buildCase({ assignedWorkerIds: [] }));

  await pressButton(user, /Familie Nowak/);

  expect(screen.getByText('No access')).toBeOnTheScreen();
  expect(screen.queryByText('Sorted the letters together.')).toBeNull();
});
