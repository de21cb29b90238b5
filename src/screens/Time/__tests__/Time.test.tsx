import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/actions';
import { MANAGER } from '@test/factories';
import { buildWorkSession, SITE_TOKEN } from '@test/fakeApi/clockRoutes';
import { renderApp, runAndSettle } from '@test/renderApp';
import { renderTimeTab } from '@test/renderTimeTab';

/** Records 13:12 to 15:00 offline; the server then refuses the clock-in. */
async function recordRefusedSession() {
  const app = await renderTimeTab();
  await runAndSettle(() => app.phone.setConnected(false));
  await app.scanSiteCode();
  await app.resumeAppAt('2027-01-14T14:00:00Z');
  await pressButton(app.user, 'Clock out');
  app.clockServer.refusalCodes.set('in', 'site_code_replaced');
  await runAndSettle(() => app.phone.setConnected(true));
  return app;
}

describe('clocking in', () => {
  it('sends one event for a code that several frames report', async () => {
    const { clockServer, scanSiteCode } = await renderTimeTab();

    await scanSiteCode();

    expect(clockServer.events).toMatchObject([{ method: 'qr', qrToken: SITE_TOKEN, type: 'in' }]);
    expect(screen.getByText('Working since 13:12 · Büro Nord')).toBeOnTheScreen();
  });

  it('refuses a code that belongs to no site', async () => {
    const { clockServer, scanSiteCode } = await renderTimeTab();

    await scanSiteCode('another code');

    expect(screen.getByText('This is not a current code of one of your sites.')).toBeOnTheScreen();
    expect(clockServer.events).toEqual([]);
  });

  it('sends the position inside the radius', async () => {
    const { clockServer, phone, user } = await renderTimeTab();

    await pressButton(user, 'Locate once');

    expect(clockServer.events).toMatchObject([{ ...phone.position, method: 'location' }]);
  });

  it('names the distance outside the radius', async () => {
    const { clockServer, phone, user } = await renderTimeTab();
    phone.position = { lat: 51.5296, lng: 7.4592 };

    await pressButton(user, 'Locate once');

    expect(screen.getByText(/You are 445 m from Büro Nord/)).toBeOnTheScreen();
    expect(clockServer.events).toEqual([]);
  });

  it('says so if no position arrives', async () => {
    const { phone, user } = await renderTimeTab();
    phone.position = null;

    await pressButton(user, 'Locate once');

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  it('stays clocked out if the event cannot be stored', async () => {
    const { phone, scanSiteCode } = await renderTimeTab();
    phone.encryptedStorage.isDiskFull = true;

    await scanSiteCode();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('Not clocked in')).toBeOnTheScreen();
  });

  it('offers a manager to add the first site', async () => {
    const { user } = await renderApp({ signedInAs: MANAGER });

    await openTab(user, 'Time');

    expect(screen.getByRole('button', { name: 'Add a site' })).toBeOnTheScreen();
  });
});

it('sends an offline session with its device times after a restart', async () => {
  const { clockServer, phone, restartApp, resumeAppAt, scanSiteCode, user } = await renderTimeTab();
  await runAndSettle(() => phone.setConnected(false));
  await scanSiteCode();
  await restartApp();
  await resumeAppAt('2027-01-14T15:00:00Z');
  await pressButton(user, /Clocked in since 13:12/);
  await pressButton(user, 'Clock out');

  await resumeAppAt('2027-01-14T18:00:00Z');
  await runAndSettle(() => phone.setConnected(true));

  expect(clockServer.events).toMatchObject([
    { at: expect.stringContaining('T12:12'), type: 'in' },
    { at: expect.stringContaining('T15:00'), type: 'out' },
  ]);
});

it('shows the balances that the server reports', async () => {
  await renderTimeTab();

  expect(screen.getByRole('button', { name: /January balance/ })).toHaveTextContent(/−0:45 h/);
  expect(screen.getByRole('button', { name: /Time account/ })).toHaveTextContent(/\+11:30 h/);
});

it('asks for the end of a session that is open for over 16 hours and allows a new one', async () => {
  const { scanSiteCode } = await renderTimeTab({
    sessions: [buildWorkSession({ date: '2027-01-13', start: '2027-01-13T07:00:00Z' })],
  });

  await scanSiteCode();

  expect(screen.getByRole('button', { name: 'Enter the real end' })).toBeOnTheScreen();
  expect(screen.getByText(/Working since 13:12/)).toBeOnTheScreen();
});

describe('a refused clock-in', () => {
  it('names its cause and withholds the rest of its session', async () => {
    const { clockServer } = await recordRefusedSession();

    expect(screen.getByText(/Clock-in not accepted.*has been replaced/)).toBeOnTheScreen();
    expect(clockServer.events).toEqual([]);
  });

  it('does not block a later session', async () => {
    const { clockServer, scanSiteCode, user } = await recordRefusedSession();

    await scanSiteCode();
    await pressButton(user, 'Clock out');

    expect(clockServer.events).toMatchObject([{ type: 'in' }, { type: 'out' }]);
  });

  it('becomes a correction with the recorded times', async () => {
    const { clockServer, user } = await recordRefusedSession();

    await pressButton(user, 'Resolve');
    await pressButton(user, /Enter as a correction/);
    await user.paste(screen.getByLabelText('Reason'), 'Old code');
    await pressButton(user, 'Save');

    expect(clockServer.corrections).toMatchObject([
      { end: '2027-01-14T14:00:00.000Z', start: '2027-01-14T12:12:00.000Z' },
    ]);
    expect(clockServer.events).toEqual([]);
    expect(screen.queryByText(/not accepted/)).toBeNull();
  });

  it('reports a full disk on retry', async () => {
    const { phone, user } = await recordRefusedSession();
    phone.encryptedStorage.isDiskFull = true;

    await pressButton(user, 'Resolve');
    await pressButton(user, 'Try again');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('is discarded together with its session', async () => {
    const { clockServer, user } = await recordRefusedSession();

    await pressButton(user, 'Resolve');
    await pressButton(user, 'Discard');
    await pressButton(user, 'Discard');
    await openTab(user, 'Today');

    expect(screen.getByText('All synced')).toBeOnTheScreen();
    expect(clockServer.events).toEqual([]);
  });
});

it('clocks out after a refused break', async () => {
  const { clockServer, user } = await renderTimeTab({ sessions: [buildWorkSession()] });
  clockServer.refusalCodes.set('breakStart', 'time_in_future');
  await pressButton(user, 'Start break');

  await pressButton(user, 'Clock out');

  expect(clockServer.events).toMatchObject([{ type: 'out' }]);
});
