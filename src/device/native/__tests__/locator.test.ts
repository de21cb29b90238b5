import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check } from 'react-native-permissions';

import { locator } from '../locator';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const WATCH_ID = 1000;

function buildFix(latitude, { accuracy = 20, ageMs = 0 } = {}) {
  return { coords: { accuracy, latitude, longitude: 7 }, timestamp: Date.now() - ageMs };
}

/** Starts an iOS search in which Core Location delivers fixes. */
function searchOnIos(fixes) {
  Platform.OS = 'ios';
  Geolocation.clearWatch.mockClear();
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
  const position = locator.getPosition();
  const [deliverFix] = Geolocation.watchPosition.mock.lastCall;
  for (const fix of fixes) {
    deliverFix(fix);
  }
  return position;
}

/** Runs an Android search in which GPS responds last. A provider without a fix times out. */
async function searchOnAndroid({ finePermission = 'granted', gpsFix, networkFix }) {
  Platform.OS = 'android';
  check.mockResolvedValue(finePermission);
  Geolocation.getCurrentPosition.mockReset().mockImplementation((onFix, onError, options) => {
    const [fix, delayMs] = options.enableHighAccuracy ? [gpsFix, 8000] : [networkFix, 1000];
    setTimeout(() => (fix ? onFix(fix) : onError({ code: 3 })), delayMs);
  });
  const [position] = await Promise.all([locator.getPosition(), jest.runAllTimersAsync()]);
  return position;
}

it('uses neither Play Services nor the permission prompt of the library', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    locationProvider: 'android',
    skipPermissionRequests: true,
  });
});

describe('on iOS', () => {
  it('skips the cached fix of an earlier visit', async () => {
    const position = searchOnIos([buildFix(50, { ageMs: 600_000 }), buildFix(51)]);

    expect(await position).toEqual({ lat: 51, lng: 7 });
  });

  it('waits for an accurate fix', async () => {
    const position = searchOnIos([buildFix(50, { accuracy: 1400 }), buildFix(51)]);

    expect(await position).toEqual({ lat: 51, lng: 7 });
  });

  it('stops location updates after the fix', async () => {
    await searchOnIos([buildFix(51)]);

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  it('returns an approximate fix after 20 s', async () => {
    const position = searchOnIos([buildFix(50, { accuracy: 1400 })]);
    jest.advanceTimersByTime(20_000);

    expect(await position).toEqual({ lat: 50, lng: 7 });
  });

  it('rejects after 20 s without a fix', async () => {
    const position = searchOnIos([]);
    jest.advanceTimersByTime(20_000);

    await expect(position).rejects.toThrow('no fix within 20000 ms');
  });
});

describe('on Android', () => {
  it('returns an accurate network fix without waiting for GPS', async () => {
    const position = await searchOnAndroid({ gpsFix: buildFix(51), networkFix: buildFix(50) });

    expect(position.lat).toBe(50);
  });

  it('prefers GPS to an inaccurate network fix', async () => {
    const networkFix = buildFix(50, { accuracy: 1400 });

    const position = await searchOnAndroid({ gpsFix: buildFix(51), networkFix });

    expect(position.lat).toBe(51);
  });

  it('returns the GPS fix if the network provider fails', async () => {
    const position = await searchOnAndroid({ gpsFix: buildFix(51) });

    expect(position.lat).toBe(51);
  });

  it('returns an inaccurate network fix if GPS fails', async () => {
    const position = await searchOnAndroid({ networkFix: buildFix(50, { accuracy: 1400 }) });

    expect(position.lat).toBe(50);
  });

  it('requests one new network fix under the approximate permission', async () => {
    await searchOnAndroid({ finePermission: 'denied', networkFix: buildFix(50) });

    expect(Geolocation.getCurrentPosition.mock.calls.map((call) => call[2])).toEqual([
      { enableHighAccuracy: false, maximumAge: 0, timeout: 20_000 },
    ]);
  });

  it('rejects if both providers fail', async () => {
    await expect(searchOnAndroid({})).rejects.toHaveProperty('errors', [
      new Error('provider gps failed with code 3'),
      new Error('provider network failed with code 3'),
    ]);
  });
});
