import type * as en from '../en';

export const auth: typeof en.auth = {
  cameraDenied: 'Fallnah darf die Kamera nicht nutzen',
  checkingCode: 'Code wird geprüft …',
  codeHint: '20 Buchstaben und Ziffern, sie stehen unter dem QR-Code.',
  codeLabel: 'Anmeldecode',
  enable: {
    face: 'Gesichtserkennung aktivieren',
    fingerprint: 'Fingerabdruck aktivieren',
    passcode: 'Gerätecode verwenden',
  },
  enableFailed:
    'Das Entsperren ist noch nicht eingerichtet. Versuche es noch einmal – du brauchst keinen neuen Code.',
  enableHint:
    'Fallnah sperrt sich, sobald du die App verlässt. So kannst nur du deine Fallakten öffnen.',
  enableTitle: 'Schütze deine Fallakten',
  enterCode: 'Code eingeben',
  errors: {
    invalid_code: 'Code ungültig oder abgelaufen – bitte deine Leitung um einen neuen',
    too_many_attempts:
      'Zu viele ungültige Codes. Bitte warte eine Minute und versuche es noch einmal.',
  },
  language: 'Sprache',
  lockedHint: 'Entsperre die App und mach weiter, wo du warst.',
  lockedTitle: 'Fallnah ist gesperrt',
  lockedUnsent_one: '1 Änderung ist noch nicht gesendet. Entsperre die App, um sie zu senden.',
  lockedUnsent_other:
    '{{count}} Änderungen sind noch nicht gesendet. Entsperre die App, um sie zu senden.',
  noPasscodeHint:
    'Fallakten dürfen nur auf einem geschützten Handy liegen. Richte in den Einstellungen eine Bildschirmsperre ein und komm dann zurück.',
  noPasscodeTitle: 'Richte zuerst einen Gerätecode ein',
  passcodeHint: 'Entsperre mit deinem Gerätecode. Wenn du abbrichst, wirst du abgemeldet.',
  privacy: 'Keine Werbung. Kein Tracking.',
  profile: 'Profil',
  promptTitle: 'Fallnah entsperren',
  scanHint: 'Deine Leitung zeigt oder schickt dir einen QR-Code. Du brauchst kein Passwort.',
  scanTitle: 'Scanne deinen Anmeldecode',
  signedOut:
    'Du wurdest abgemeldet. Offene Änderungen bleiben auf diesem Handy und werden nach deiner nächsten Anmeldung gesendet.',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  signOutLastAdmin:
    'Zum Anmelden brauchst du einen neuen Code. Weil nur du Admin bist, kann ihn nur der Betreiber eures Servers ausstellen.',
  signOutNewCode: 'Zum Anmelden brauchst du einen neuen Code von deiner Leitung.',
  signOutTitle: 'Abmelden?',
  signOutUnsent_one:
    '1 Änderung ist noch nicht gesendet. Sie bleibt auf diesem Handy und wird gesendet, wenn du dich hier wieder anmeldest.',
  signOutUnsent_other:
    '{{count}} Änderungen sind noch nicht gesendet. Sie bleiben auf diesem Handy und werden gesendet, wenn du dich hier wieder anmeldest.',
  system: 'System',
  tagline: 'Dokumentiere den Besuch, solange er frisch ist.',
  theme: 'Darstellung',
  themes: { dark: 'Dunkel', light: 'Hell' },
  unlock: 'Entsperren',
  unlockFailed: 'Das hat nicht geklappt. Bitte versuche es noch einmal.',
  usePasscode: 'Gerätecode verwenden',
};
