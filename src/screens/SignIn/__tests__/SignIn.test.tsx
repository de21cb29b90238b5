import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { WORKER } from '@test/factories';
import { renderApp, runAndSettle } from '@test/renderApp';

it('exchanges a code once although the camera reports it in every frame', async () => {
  const { api, phone } = await renderApp({ signedInAs: null });
  const code = api.createSignInCode(WORKER);

  await runAndSettle(() => {
    phone.scanCode(code);
    phone.scanCode(code);
  });

  expect(api.requestLines).toEqual(['POST /auth/exchange']);
});

it('signs in with a typed code', async () => {
  const { api, user } = await renderApp({ signedInAs: null });

  await pressButton(user, 'Enter code instead');
  await user.paste(screen.getByLabelText('Sign-in code'), api.createSignInCode(WORKER));
  await pressButton(user, 'Sign in');
  await pressButton(user, 'Enable face unlock');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('offers a retry when the server is unreachable', async () => {
  const { api, phone, user } = await renderApp({ signedInAs: null });
  api.failNextRequest('POST /auth/exchange', 'timeout');
  await runAndSettle(() => phone.scanCode(api.createSignInCode(WORKER)));

  await pressButton(user, 'Try again');

  expect(screen.getByRole('button', { name: 'Enable face unlock' })).toBeOnTheScreen();
});

it('needs no new code after the set-up prompt was cancelled', async () => {
  const { api, phone, user } = await renderApp({ signedInAs: null });
  await runAndSettle(() => phone.scanCode(api.createSignInCode(WORKER)));
  phone.unlockResult = 'cancelled';
  await pressButton(user, 'Enable face unlock');

  phone.unlockResult = 'success';
  await pressButton(user, 'Enable face unlock');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('leads to Settings when the camera is denied', async () => {
  await renderApp({
    prepare: ({ phone }) => (phone.permissions.camera = 'denied'),
    signedInAs: null,
  });

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('asks for a device passcode instead of scanning', async () => {
  await renderApp({ prepare: ({ phone }) => (phone.unlockMethod = null), signedInAs: null });

  expect(screen.getByText('Set a device passcode first')).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});
