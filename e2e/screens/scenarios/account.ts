import { randomUUID } from 'node:crypto';

import { fillField, type Scenario, setPhoneState, type Step, waitForText } from './scenario';

const SIGN_IN_CODE = 'AAAAA-BBBBB-CCCCC-DDDDD';

/** Answers the exchange itself, because parallel captures would revoke each other's codes. */
const scanValidCode: Step = async (phone) => {
  const user = {
    displayName: 'Lena Brandt',
    id: randomUUID(),
    orgId: randomUUID(),
    role: 'worker',
  };
  await phone.page.route('**/auth/exchange', (route) =>
    route.fulfill({ json: { token: 'unused', user } }),
  );
  await phone.scanCode(SIGN_IN_CODE);
};

export const accountScenarios: Scenario[] = [
  { name: 'SignIn', steps: [] },
  {
    name: 'SignIn-invalid-code',
    steps: [
      'auth.enterCode',
      fillField('auth.codeLabel', SIGN_IN_CODE),
      'auth.signIn',
      waitForText('auth.errors.invalid_code'),
    ],
  },
  {
    name: 'SignIn-camera-denied',
    steps: [
      setPhoneState({ appStatus: 'background', camera: 'denied' }),
      setPhoneState({ appStatus: 'active' }),
      waitForText('auth.cameraDenied'),
    ],
  },
  { name: 'EnableUnlock', steps: [scanValidCode, waitForText('auth.enableTitle')] },
  {
    name: 'Unlock',
    role: 'worker',
    steps: [
      setPhoneState({ appStatus: 'background', unlockResult: 'failed' }),
      setPhoneState({ appStatus: 'active' }),
      waitForText('auth.unlockFailed'),
    ],
  },
  { name: 'Profile', role: 'worker', steps: ['auth.profile'] },
  { name: 'Profile-sign-out', role: 'worker', steps: ['auth.profile', 'auth.signOut'] },
];
