import { Linking } from 'react-native';

import { deepLinks } from '../deepLinks';

it.each([
  ['fallnah://cases/1', 'fallnah://cases/1'],
  [undefined, null],
])('maps the initial URL %s to %s', async (url, expectedUrl) => {
  Linking.getInitialURL.mockResolvedValue(url);

  expect(await deepLinks.getInitialUrl()).toBe(expectedUrl);
});

it('reports a link that is opened while the app runs', () => {
  const listener = jest.fn();
  deepLinks.subscribe(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: 'fallnah://cases/1' });

  expect(listener).toHaveBeenCalledWith('fallnah://cases/1');
});
