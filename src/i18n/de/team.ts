import type * as en from '../en';

export const team: typeof en.team = {
  absence: '{{kind}} · {{range}}',
  code: {
    expiry: 'Einmalig gültig bis {{instant}}',
    fileName: 'Anmeldecode.png',
    instructions: 'Öffne Fallnah auf dem anderen Handy und scanne den Code oder tippe ihn ein.',
    qrLabel: 'Anmelde-QR-Code für {{name}}',
    replace: 'Neuer Anmeldecode',
    replaceConfirm: 'Code erstellen',
    replaceHint: 'Bei neuem Handy oder verlorenem Code',
    replaceInviteMessage: 'Der bisherige Code gilt dann nicht mehr.',
    replaceMessage:
      '{{name}} wird auf allen Handys abgemeldet, frühere Codes gelten nicht mehr. Offene Änderungen werden erst nach erneuter Anmeldung auf demselben Handy gesendet.',
    replaceOwnMessage:
      'Du bleibst hier angemeldet, bis der Code verwendet wird. Sende vorher alles, was noch nicht gesendet ist.',
    replaceTitle: 'Neuen Anmeldecode erstellen?',
    warning: 'Wer diesen Code hat, kann sich als {{name}} anmelden. Er wird nur jetzt angezeigt.',
  },
  deactivation: {
    action: 'Deaktivieren',
    done: '{{name}} ist deaktiviert',
    message:
      '{{name}} wird abgemeldet und kann keine Fälle mehr öffnen. Einträge und Stunden bleiben erhalten. Geplante Termine kannst du danach übergeben oder absagen.',
    title: '{{name}} deaktivieren?',
    undocumented_one:
      '1 Termin ist noch nicht dokumentiert. Der Eintrag wartet vielleicht auf dem Handy und könnte nicht mehr gesendet werden:',
    undocumented_other:
      '{{count}} Termine sind noch nicht dokumentiert. Die Einträge warten vielleicht auf dem Handy und könnten nicht mehr gesendet werden:',
  },
  documented: 'Dokumentiert',
  emptyHint: 'Lade deine Fachkräfte ein und weise ihnen dann Fälle zu.',
  emptyTitle: 'Bisher bist nur du hier',
  errors: {
    cost_rate_too_high: 'Bitte höchstens 1.000 € pro Stunde.',
    last_admin:
      'Zuerst muss ein weiterer Admin angemeldet sein, damit noch jemand Rollen verwalten kann.',
    weekly_hours_too_high: 'Bitte höchstens 60 Stunden pro Woche.',
    workdays_required: 'Wähle mindestens einen Arbeitstag.',
  },
  invite: {
    action: 'Einladen',
    duplicate:
      '{{name}} hat schon ein Konto. Ist es dieselbe Person, erstelle den Code dort, damit Fälle und Stunden zusammenbleiben.',
    expired: 'Code abgelaufen',
    hint: 'Du erhältst einen QR-Code zum Zeigen oder Senden. Er ist 7 Tage gültig und funktioniert einmal.',
    openMember: 'Konto öffnen',
    submit: 'Anmeldecode erstellen',
    targetHint: 'Optional. Gilt ab der ersten Anmeldung, Montag bis Freitag.',
    title: 'Mitglied einladen',
    validUntil: 'Code gültig bis {{date}}',
  },
  inviteFirst: 'Erstes Mitglied einladen',
  member: {
    absences: 'Abwesenheiten',
    access: 'Zugang',
    adminsOnly: 'Nur Admins können das Konto eines Admins ändern.',
    balance: 'Saldo {{hours}}',
    caseHours: 'Stunden pro Fall',
    costRate: 'Kostensatz',
    costRateField: 'Kostensatz in € pro Stunde',
    costRateHint: 'Optional. Nur für die Leitung sichtbar, Rechnungen nutzen ihn nicht.',
    costRateValue: '{{amount}} pro Stunde',
    edit: 'Mitglied bearbeiten',
    noAbsence: 'Keine geplant',
    noBalance: 'Noch kein Saldo',
    noCostRate: 'Nicht festgelegt',
    saved: 'Änderungen gespeichert',
    timeAccount: 'Arbeitszeitkonto',
    worked: 'Ist-Arbeitszeit',
  },
  name: 'Name',
  namePlaceholder: 'Vor- und Nachname',
  offline: 'Du bist offline. Für Änderungen brauchst du eine Verbindung.',
  ownRole: '{{role}} · du',
  reactivation: {
    action: 'Reaktivieren',
    hint: 'Mit neuem Anmeldecode',
    message:
      '{{name}} erhält die bisherige Rolle und die Fälle zurück. Du bekommst einen neuen Anmeldecode zum Weitergeben.',
    title: '{{name}} reaktivieren?',
  },
  role: {
    changed: 'Rolle geändert',
    confirm: 'Rolle ändern',
    hints: {
      admin: 'Leitung, die auch Rollen ändern darf.',
      manager: 'Sieht alle Fälle, verwaltet Team und Abrechnung.',
      worker: 'Dokumentiert zugewiesene Fälle und stempelt ein.',
    },
    label: 'Rolle',
    messages: {
      admin:
        '{{name}} erhält alle Rechte und wird zur Sicherheit abgemeldet. Du bekommst einen neuen Anmeldecode zum Weitergeben.',
      manager:
        '{{name}} sieht dann alle Fälle samt vertraulichen Einträgen und verwaltet Team und Abrechnung, aber keine Rollen.',
      worker: '{{name}} sieht dann nur noch die eigenen Fälle, Team und Abrechnung nicht mehr.',
    },
    ownMessage: 'Du gibst deine Admin-Rechte ab. Nur ein anderer Admin kann sie dir zurückgeben.',
    title: 'Rolle auf {{role}} ändern?',
  },
  sections: {
    deactivated: 'Deaktiviert',
    invited: 'Offene Einladungen',
  },
  settings: 'Einstellungen der Organisation',
  targets: {
    emptyHint: 'Nötig für das Arbeitszeitkonto',
    endHint: 'Leer lassen, um das Soll zu beenden.',
    fromDate: 'Ab {{date}}',
    fromFirstSignIn: 'Ab der ersten Anmeldung',
    none: 'Kein Soll',
    perWeek: '{{hours}} pro Woche',
    remove: 'Soll entfernen: {{start}}',
    removeMessage:
      'Das Arbeitszeitkonto wird neu berechnet, als hätte es nie gegolten. Bei einem neuen Vertrag nutze stattdessen „Ändern“.',
    removeTitle: 'Dieses Soll entfernen?',
    saved: 'Sollstunden gespeichert',
    set: 'Soll festlegen',
    title: 'Sollstunden',
    undatedHint: 'Ohne Datum gilt es ab der ersten Anmeldung.',
    validFrom: 'Gültig ab',
    validFromHint: 'Frühere Tage bleiben unverändert.',
    weeklyHours: 'Sollstunden pro Woche',
    weeklyHoursPlaceholder: 'z. B. 39 oder 19,5',
    workdays: 'Arbeitstage',
  },
  unattendedVisits_one: '1 geplanter Termin hat keine Fachkraft. Übergib ihn oder sage ihn ab.',
  unattendedVisits_other:
    '{{count}} geplante Termine haben keine Fachkraft. Übergib sie oder sage sie ab.',
  withdrawal: {
    action: 'Einladung zurückziehen',
    done: 'Einladung für {{name}} zurückgezogen',
    message: 'Der Code gilt dann nicht mehr und {{name}} wird als deaktiviert geführt.',
    title: 'Einladung für {{name}} zurückziehen?',
  },
};
