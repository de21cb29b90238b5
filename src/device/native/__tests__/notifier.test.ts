import notifee, { AlarmType, TriggerType } from '@notifee/react-native';

import { notifier } from '../notifier';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  cancelNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
}));

const REMINDER = { body: 'You have worked for 6 hours.', id: 'break', title: 'Take a break' };

beforeEach(() => jest.clearAllMocks());

it('schedules an inexact alarm that fires while the phone is idle', async () => {
  const timestampMs = Date.now() + 60_000;

  await notifier.schedule({ ...REMINDER, timestampMs });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(REMINDER),
    {
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      timestamp: timestampMs,
      type: TriggerType.TIMESTAMP,
    },
  );
});

it('plays the default sound on both platforms', async () => {
  await notifier.schedule({ ...REMINDER, timestampMs: Date.now() + 60_000 });

  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
  expect(notifee.createTriggerNotification.mock.lastCall[0].ios.sound).toBe('default');
});

it('ignores a timestamp that is not in the future', async () => {
  await notifier.schedule({ ...REMINDER, timestampMs: Date.now() });

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels a notification by id', async () => {
  await notifier.cancel('break');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('break');
});
