import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, type User } from '@test/actions';
import { renderCaseDetail } from '@test/caseActions';
import { buildAppointment, buildCase, OTHER_WORKER } from '@test/factories';
import { advanceTime, renderApp, runAndSettle } from '@test/renderApp';

/** Nine weeks after NOW. */
const LATER_VISIT = buildAppointment({
  end: '2027-03-18T11:00:00Z',
  place: 'School',
  start: '2027-03-18T10:00:00Z',
});

async function advanceWeeks(user: User, weekCount: number) {
  for (let index = 0; index < weekCount; index += 1) {
    await pressButton(user, 'Next week');
  }
}

describe('on Today', () => {
  it('limits the statement that no visit is planned to the synced days', async () => {
    await renderApp({ appointments: [LATER_VISIT] });

    expect(screen.getByText('No visit is planned up to 11 March.')).toBeOnTheScreen();
  });

  it('does not show a day as empty that was beyond the window at the last sync', async () => {
    const { phone, user } = await renderApp({ appointments: [LATER_VISIT] });
    await runAndSettle(() => phone.setConnected(false));
    jest.setSystemTime(new Date('2027-01-21T12:00:00Z'));
    await advanceTime(60_000);

    await advanceWeeks(user, 8);

    expect(screen.getByText('This day is not on your phone')).toBeOnTheScreen();
  });

  it('leads from a later week to the visits of the only case', async () => {
    const { user } = await renderApp({ appointments: [LATER_VISIT] });
    await advanceWeeks(user, 9);

    await pressButton(user, 'Show later visits');

    expect(screen.getByRole('button', { name: /Thu, 18 Mar/ })).toBeOnTheScreen();
  });

  it('leads from a later week to the visits of the chosen case', async () => {
    const { user } = await renderApp({
      appointments: [LATER_VISIT],
      cases: [buildCase({ id: 'other-case', name: 'Familie Berg' }), buildCase()],
    });
    await advanceWeeks(user, 9);
    await pressButton(user, 'Show later visits');

    await pressRadio(user, /Familie Nowak/);

    expect(screen.getByRole('button', { name: /Thu, 18 Mar/ })).toBeOnTheScreen();
  });
});

describe('on a case', () => {
  it('lets a worker cancel a visit beyond the snapshot', async () => {
    const { api, user } = await renderCaseDetail({ appointments: [LATER_VISIT] });
    await pressButton(user, 'Appointments');
    await pressButton(user, /Thu, 18 Mar/);
    await pressButton(user, 'Mark as cancelled');

    await pressButton(user, 'Mark as cancelled');

    expect(api.database.appointments.get(LATER_VISIT.id).cancellation).toBe('cancelled');
  });

  it('plans the visit of a worker for that worker instead of a colleague', async () => {
    const { api, user } = await renderCaseDetail({
      signedInAs: OTHER_WORKER,
    });
    await pressButton(user, 'Appointments');
    await pressButton(user, 'Plan a visit');

    await pressButton(user, 'Save visit');

    expect([...api.database.appointments.values()]).toMatchObject([{ workerId: OTHER_WORKER.id }]);
  });

  it('tells a worker offline that later visits are missing from the list', async () => {
    const { phone, user } = await renderCaseDetail({
      appointments: [
        LATER_VISIT,
        buildAppointment({ end: '2027-01-20T11:00:00Z', start: '2027-01-20T10:00:00Z' }),
      ],
    });
    await runAndSettle(() => phone.setConnected(false));

    await pressButton(user, 'Appointments');

    expect(screen.getByText(/^Visits more than 8 weeks ahead could not/)).toBeOnTheScreen();
    expect(screen.queryByText('The list covers all planned visits.')).toBeNull();
  });

  it('omits a cached visit that the snapshot no longer assigns to the worker', async () => {
    const visit = buildAppointment({ end: '2027-01-20T11:00:00Z', start: '2027-01-20T10:00:00Z' });
    const { api, phone, user } = await renderCaseDetail({ appointments: [LATER_VISIT, visit] });
    await pressButton(user, 'Appointments');
    await pressButton(user, 'Back');
    api.database.appointments.set(visit.id, { ...visit, workerId: OTHER_WORKER.id });
    await runAndSettle(() => phone.setConnected(false));
    await runAndSettle(() => phone.setConnected(true));
    await runAndSettle(() => phone.setConnected(false));

    await pressButton(user, 'Appointments');

    expect(screen.getByRole('button', { name: /Thu, 18 Mar/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Wed, 20 Jan/ })).toBeNull();
  });
});
