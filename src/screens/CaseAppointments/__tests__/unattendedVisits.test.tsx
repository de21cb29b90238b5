import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressRadio } from '@test/actions';
import {
  buildAppointment,
  buildCase,
  CASE_ID,
  MANAGER,
  OTHER_WORKER,
  WORKER,
} from '@test/factories';
import { addManagementRoutes } from '@test/fakeApi/managementRoutes';
import { Refusal } from '@test/fakeApi/request';
import { advanceTime, renderApp, runAndSettle } from '@test/renderApp';

const UNATTENDED_VISITS = { items: [{ caseId: CASE_ID, visitCount: 2, workerId: WORKER.id }] };

function buildVisit(date: string, fields = {}) {
  return buildAppointment({ end: `${date}T11:00:00Z`, start: `${date}T10:00:00Z`, ...fields });
}

/** WORKER was unassigned with one past and two planned visits; OTHER_WORKER has one planned. */
async function renderTeamWithUnattendedVisits() {
  const app = await renderApp({
    appointments: [
      buildVisit('2027-01-12'),
      buildVisit('2027-01-19'),
      buildVisit('2027-06-01'),
      buildVisit('2027-01-20', { workerId: OTHER_WORKER.id }),
    ],
    cases: [buildCase({ assignedWorkerIds: [OTHER_WORKER.id] })],
    prepare({ api }) {
      addManagementRoutes(api);
      api.setRoute('GET /team/unattended-visits', () => UNATTENDED_VISITS);
    },
    signedInAs: MANAGER,
  });
  await openTab(app.user, 'Team');
  return app;
}

async function openUnattendedVisits() {
  const app = await renderTeamWithUnattendedVisits();
  await pressButton(app.user, /Familie Nowak/);
  return app;
}

function listSavedValues(api, fieldName: string) {
  return [...api.database.appointments.values()].map((appointment) => appointment[fieldName]);
}

it('lists the case with unattended visits on Team', async () => {
  await renderTeamWithUnattendedVisits();

  expect(screen.getByRole('button', { name: /Familie Nowak/ })).toHaveTextContent(
    /Lena Brandt · 2 visits/,
  );
});

it('omits the unattended visits of a colleague from a member', async () => {
  const { user } = await renderTeamWithUnattendedVisits();

  await pressButton(user, /Tarek Haddad/);

  expect(screen.queryByRole('button', { name: /Familie Nowak/ })).toBeNull();
});

it('lists the unattended visits of a member directly after the deactivation', async () => {
  const { api, user } = await renderApp({
    prepare: (environment) => addManagementRoutes(environment.api),
    signedInAs: MANAGER,
  });
  await openTab(user, 'Team');
  await pressButton(user, /Lena Brandt/);
  await pressButton(user, 'Deactivate');
  api.setRoute('GET /team/unattended-visits', () => UNATTENDED_VISITS);

  await pressButton(user, 'Deactivate');

  expect(screen.getByRole('button', { name: /Familie Nowak/ })).toHaveTextContent(/2 visits/);
});

it('marks an unattended visit in the list of its case', async () => {
  await openUnattendedVisits();

  expect(screen.getByRole('button', { name: /Tue, 19 Jan/ })).toHaveTextContent(
    /Lena Brandt \(no access\)/,
  );
});

it('hands over only the planned visits of the removed worker', async () => {
  const { api, user } = await openUnattendedVisits();
  await pressButton(user, 'Hand over or cancel');
  await pressRadio(user, /Petra Vogel/);

  await pressButton(user, 'Hand over');

  expect(listSavedValues(api, 'workerId')).toEqual([
    WORKER.id,
    MANAGER.id,
    MANAGER.id,
    OTHER_WORKER.id,
  ]);
});

it('cancels only the planned visits of the removed worker', async () => {
  const { api, user } = await openUnattendedVisits();
  await pressButton(user, 'Hand over or cancel');
  await pressButton(user, 'Cancel 2 visits');

  await pressButton(user, 'Cancel 2 visits');

  expect(listSavedValues(api, 'cancellation')).toEqual([null, 'cancelled', 'cancelled', null]);
});

it('removes the warning after the handover', async () => {
  const { user } = await openUnattendedVisits();
  await pressButton(user, 'Hand over or cancel');
  await pressRadio(user, /Tarek Haddad/);

  await pressButton(user, 'Hand over');

  expect(screen.queryByRole('button', { name: 'Hand over or cancel' })).toBeNull();
});

describe('with a cached list that may lack later changes', () => {
  async function cacheUnattendedVisits() {
    const app = await openUnattendedVisits();
    await pressButton(app.user, 'Back');
    return app;
  }

  it('offers no handover offline', async () => {
    const { phone, user } = await cacheUnattendedVisits();
    await runAndSettle(() => phone.setConnected(false));

    await pressButton(user, /Familie Nowak/);

    expect(screen.getByText(/2 planned visits. Connect to hand over/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hand over or cancel' })).toBeNull();
  });

  it('offers no handover until the refetch has completed', async () => {
    const { api, user } = await cacheUnattendedVisits();
    api.setRoute('GET /cases/{id}/appointments', () => new Promise(() => undefined));

    await pressButton(user, /Familie Nowak/);

    expect(screen.getByText(/still has 2 planned visits/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hand over or cancel' })).toBeNull();
  });

  it('offers a retry instead of the handover if the refetch fails', async () => {
    const { api, user } = await cacheUnattendedVisits();
    api.setRoute('GET /cases/{id}/appointments', () => {
      throw new Refusal(503, 'unavailable');
    });

    await pressButton(user, /Familie Nowak/);
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hand over or cancel' })).toBeNull();
  });
});
