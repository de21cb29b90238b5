import { screen } from '@testing-library/react-native';

import type { FakePhone } from '@test/fakePhone';

import { toLocalTime } from '@/domain/calendar';
import { pickDateTime, pressButton } from '@test/actions';
import { buildWorkSession } from '@test/fakeApi/clockRoutes';
import { advanceTime } from '@test/renderApp';
import { renderTimeTab } from '@test/renderTimeTab';

function renderRunningSession(options = {}) {
  return renderTimeTab({ sessions: [buildWorkSession()], ...options });
}

function getScheduledTimes(phone: FakePhone) {
  return Object.fromEntries(
    [...phone.notifier.scheduledNotifications].map(([id, { timestampMs }]) => [
      id,
      toLocalTime(new Date(timestampMs).toISOString()),
    ]),
  );
}

it('schedules reminders 6 and 10 hours after a clock-in', async () => {
  const { phone, scanSiteCode } = await renderTimeTab();

  await scanSiteCode();

  expect(getScheduledTimes(phone)).toEqual({ break: '19:12', clockOut: '23:12' });
});

it('restores lost reminders after a restart', async () => {
  const { phone, restartApp } = await renderRunningSession();
  phone.notifier.scheduledNotifications.clear();

  await restartApp();

  expect(getScheduledTimes(phone)).toEqual({ break: '14:00', clockOut: '18:00' });
});

it('keeps the reminders when the app is closed', async () => {
  const { phone } = await renderRunningSession();

  screen.unmount();
  await advanceTime(50);

  expect(getScheduledTimes(phone)).toEqual({ break: '14:00', clockOut: '18:00' });
});

it('cancels the break reminder during a break', async () => {
  const { phone, user } = await renderRunningSession();

  await pressButton(user, 'Start break');

  expect(getScheduledTimes(phone)).toEqual({ clockOut: '18:00' });
});

it('counts 6 hours anew after a break', async () => {
  const { phone, resumeAppAt, user } = await renderRunningSession();
  await pressButton(user, 'Start break');
  await resumeAppAt('2027-01-14T12:45:00Z');

  await pressButton(user, 'End break');

  expect(getScheduledTimes(phone)).toEqual({ break: '19:45', clockOut: '18:00' });
});

it('cancels the reminders when a correction ends the session', async () => {
  const { phone, user } = await renderRunningSession();
  await pressButton(user, /08:00 – now/);
  await pickDateTime(user, 'End', '12:00');
  await user.paste(screen.getByLabelText('Reason'), 'Forgot to clock out');

  await pressButton(user, 'Save');

  expect(getScheduledTimes(phone)).toEqual({});
});

it('cancels the reminders on sign-out', async () => {
  const { api, phone, resumeAppAt } = await renderRunningSession();
  api.revokeSessions();

  await resumeAppAt('2027-01-14T12:30:00Z');

  expect(getScheduledTimes(phone)).toEqual({});
});

it('shows both reminders as banners if notifications are denied', async () => {
  const { resumeAppAt } = await renderRunningSession({
    prepare: ({ phone }) => (phone.permissions.notifications = 'denied'),
  });

  await resumeAppAt('2027-01-14T17:00:00Z');

  expect(screen.getByText(/Time for a break/)).toBeOnTheScreen();
  expect(screen.getByText(/Time to clock out/)).toBeOnTheScreen();
});
