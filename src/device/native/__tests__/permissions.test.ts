import { Platform } from 'react-native';
import { checkMultiple, requestMultiple, requestNotifications } from 'react-native-permissions';

import { permissions } from '../permissions';

const mockItems = new Map();

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('../plainStorage', () => ({
  plainStorage: {
    getItem: async (key) => mockItems.get(key) ?? null,
    removeItem: async (key) => mockItems.delete(key),
    setItem: async (key, value) => mockItems.set(key, value),
  },
}));

function setSystemStatus(status) {
  checkMultiple.mockResolvedValue({ permission: status });
  requestMultiple.mockResolvedValue({ permission: status });
}

async function denyLocation() {
  setSystemStatus('denied');
  await permissions.request('location');
}

beforeEach(() => {
  Platform.OS = 'android';
  mockItems.clear();
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the status %s to %s', async (status, expectedState) => {
  setSystemStatus(status);

  expect(await permissions.check('camera')).toBe(expectedState);
});

it('accepts approximate location', async () => {
  requestMultiple.mockResolvedValue({ coarse: 'granted', fine: 'denied' });

  expect(await permissions.request('location')).toBe('granted');
});

it('remembers a denial on Android', async () => {
  await denyLocation();

  expect(await permissions.check('location')).toBe('denied');
});

it('forgets a denial once the permission was granted in Settings', async () => {
  await denyLocation();
  setSystemStatus('granted');
  await permissions.check('location');

  setSystemStatus('denied');

  expect(await permissions.check('location')).toBe('undetermined');
});

it('can request again on iOS after "Ask Next Time" was chosen in Settings', async () => {
  Platform.OS = 'ios';
  await denyLocation();

  expect(await permissions.check('location')).toBe('undetermined');
});

it('requests alerts and sounds for notifications', async () => {
  await permissions.request('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
])('maps the notification status %s to %s', async (status, expectedState) => {
  requestNotifications.mockResolvedValueOnce({ settings: {}, status });

  expect(await permissions.request('notifications')).toBe(expectedState);
});
