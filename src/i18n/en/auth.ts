export const auth = {
  cameraDenied: 'Fallnah has no access to the camera',
  checkingCode: 'Checking code …',
  codeHint: '20 letters and digits, shown under the QR code.',
  codeLabel: 'Sign-in code',
  enable: {
    face: 'Enable face unlock',
    fingerprint: 'Enable fingerprint unlock',
    passcode: 'Enable passcode unlock',
  },
  enableFailed: 'Unlock is not set up yet. Please try again – you do not need a new code.',
  enableHint:
    'Fallnah locks itself whenever you leave it, so that only you can open your case files.',
  enableTitle: 'Protect your case files',
  enterCode: 'Enter code instead',
  errors: {
    invalid_code: 'Code invalid or expired – ask your manager for a new one',
    too_many_attempts: 'Too many invalid codes. Please wait a minute and try again.',
  },
  language: 'Language',
  lockedHint: 'Unlock to continue where you left off.',
  lockedTitle: 'Fallnah is locked',
  lockedUnsent_one: '1 item is not sent yet. Unlock to send it.',
  lockedUnsent_other: '{{count}} items are not sent yet. Unlock to send them.',
  noPasscodeHint:
    'Case files may only be stored on a protected phone. Set a screen lock in Settings, then come back.',
  noPasscodeTitle: 'Set a device passcode first',
  passcodeHint: 'Unlock with your device passcode. Cancelling signs you out.',
  privacy: 'No advertising. No tracking.',
  profile: 'Profile',
  promptTitle: 'Unlock Fallnah',
  scanHint: 'Your manager shows or sends you a QR code.\nNo password needed.',
  scanTitle: 'Scan your sign-in code',
  signedOut:
    'You were signed out. Unsent work stays on this phone and is sent once you sign in again.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signOutLastAdmin:
    'To sign in again you need a new code. As you are the only admin, only the operator of your server can issue it.',
  signOutNewCode: 'To sign in again you need a new code from your manager.',
  signOutTitle: 'Sign out?',
  signOutUnsent_one:
    '1 item is not sent yet. It stays on this phone and is sent once you sign in here again.',
  signOutUnsent_other:
    '{{count}} items are not sent yet. They stay on this phone and are sent once you sign in here again.',
  system: 'Automatic',
  tagline: 'Document the visit while it is fresh.',
  theme: 'Appearance',
  themes: { dark: 'Dark', light: 'Light' },
  unlock: 'Unlock',
  unlockFailed: 'That did not work. Please try again.',
  usePasscode: 'Use device passcode',
};
