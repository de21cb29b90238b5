import { queryKeys } from '@/data/queryKeys';
import { buildAppointment, CASE_ID } from '@test/factories';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

const CASE_TOPIC = `cases/${CASE_ID}`;

async function startConnectedApp() {
  const app = await startHeadlessApp();
  app.api.live.acceptSockets();
  await advanceClock(500);
  app.api.requestLines.length = 0;
  return app;
}

function planAppointment({ api }) {
  const appointment = buildAppointment();
  api.database.appointments.set(appointment.id, appointment);
  return appointment;
}

it('loads a change that its topic announces', async () => {
  const app = await startConnectedApp();
  const appointment = planAppointment(app);

  app.api.live.publishChange(CASE_TOPIC);
  await advanceClock(500);

  expect(app.getWorkingSet().appointments).toEqual([appointment]);
});

it('loads the changes from before the socket was ready', async () => {
  const app = await startHeadlessApp();
  const appointment = planAppointment(app);

  app.api.live.acceptSockets();
  await advanceClock(500);

  expect(app.getWorkingSet().appointments).toEqual([appointment]);
});

it('refetches once for a burst of changes', async () => {
  const { api } = await startConnectedApp();

  for (const topic of [CASE_TOPIC, 'team', CASE_TOPIC, 'time']) {
    api.live.publishChange(topic);
    await advanceClock(100);
  }
  await advanceClock(1000);

  expect(api.requestLines).toEqual(['GET /sync/snapshot']);
});

it('reads again after a read that was running when the change arrived', async () => {
  const app = await startConnectedApp();
  const { data: snapshot } = await app.session.api.get('/sync/snapshot');
  app.api.setRoute('GET /sync/snapshot', ({ database }) => {
    const appointments = [...database.appointments.values()];
    return new Promise((resolve) => setTimeout(resolve, 2000, { ...snapshot, appointments }));
  });
  void app.session.syncNow();
  await advanceClock();
  const appointment = planAppointment(app);

  app.api.live.publishChange(CASE_TOPIC);
  await advanceClock(4000);

  expect(app.getWorkingSet().appointments).toEqual([appointment]);
});

it.each([
  [CASE_TOPIC, [CASE_TOPIC, 'caseLists', 'team', 'time', 'billing']],
  ['billing', ['billing']],
])('invalidates for topic %s the keys %j', async (topic, expectedKeys) => {
  const { api, session } = await startConnectedApp();
  const keys = [
    queryKeys.case(CASE_ID),
    queryKeys.case('other-case'),
    queryKeys.caseLists(),
    queryKeys.team(),
    queryKeys.time(),
    queryKeys.billing(),
    queryKeys.organisation(),
  ];
  for (const key of keys) {
    session.queryClient.setQueryData(key, {});
  }

  api.live.publishChange(topic);
  await advanceClock(500);

  const invalidatedKeys = keys.filter(
    (key) => session.queryClient.getQueryState(key).isInvalidated,
  );
  expect(invalidatedKeys.map((key) => key.join('/'))).toEqual(expectedKeys);
});

it('signs out on close code 4401', async () => {
  const app = await startConnectedApp();

  app.api.live.closeSockets(4401);

  expect(app.session).toBeUndefined();
});

it.each([1000, 1006, 1008, 1013])('reconnects after close code %i', async (closeCode) => {
  const { api } = await startConnectedApp();

  api.live.closeSockets(closeCode);
  await advanceClock(1000);

  expect(api.live.sockets.size).toBe(1);
});

it('doubles the delay after each failed attempt', async () => {
  const { api } = await startConnectedApp();
  api.live.closeSockets(1006);
  await advanceClock(1000);
  api.live.closeSockets(1006);
  await advanceClock(1999);
  expect(api.live.sockets.size).toBe(0);

  await advanceClock(1);

  expect(api.live.sockets.size).toBe(1);
});

it('reconnects only once heartbeats stop', async () => {
  const { api } = await startConnectedApp();
  await advanceClock(25_000);
  api.live.sendMessage({ type: 'heartbeat' });
  await advanceClock(59_000);
  expect(api.live.connectionCount).toBe(1);

  await advanceClock(2000);

  expect(api.live.connectionCount).toBe(2);
});

it.each([
  ['locked', (app) => app.phone.setAppStatus('background')],
  ['offline', (app) => app.phone.setConnected(false)],
  ['signed out', (app) => app.controller.signOut('manual')],
])('holds no socket while %s', async (_, changeState) => {
  const app = await startConnectedApp();

  await changeState(app);
  await advanceClock(120_000);

  expect(app.api.live.sockets.size).toBe(0);
  expect(app.api.live.connectionCount).toBe(1);
});
