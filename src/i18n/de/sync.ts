import type * as en from '../en';

export const sync: typeof en.sync = {
  allowNotifications: 'Mitteilungen erlauben',
  allSynced: 'Alles gesendet',
  askManager: 'Sprich mit deiner Leitung und versuche es dann erneut.',
  attentionCount_one: '1 zu klären',
  attentionCount_other: '{{count}} zu klären',
  blockedHint: 'Wartet, bis du die zugehörige Änderung oben geklärt hast.',
  clockEvents: {
    breakEnd: 'Pause beendet',
    breakStart: 'Pause begonnen',
    in: 'Eingestempelt',
    out: 'Ausgestempelt',
  },
  conflict: {
    confidentialHint:
      'Der Eintrag wurde als vertraulich markiert. Das bleibt er auch mit deiner Version.',
    deleted: 'In dieser Version ist der Eintrag gelöscht.',
    deleteMessage: 'Der Eintrag wird gelöscht, auch mit den Änderungen von anderer Stelle.',
    deleteTitle: 'Eintrag löschen?',
    discardConfirm: 'Meine verwerfen',
    discardTitle: 'Server-Version behalten?',
    empty: 'Keine Angabe',
    fields: {
      appointment: 'Termin',
      case: 'Fall',
      confidential: 'Vertraulich',
      date: 'Datum',
      goal: 'Hilfeplanziel',
      location: 'Position',
      place: 'Ort',
      startTime: 'Beginn',
    },
    introduction:
      'Dieser Eintrag für {{caseName}} ({{date}}) wurde an anderer Stelle geändert, bevor deine Änderung ankam. Die Unterschiede sind markiert.',
    keepMine: 'Meine behalten',
    keepServer: 'Server-Version behalten',
    keptMine: 'Deine Version wird übernommen.',
    keptServer: 'Die Server-Version bleibt.',
    linked: 'Verknüpft',
    mine: 'Deine Version',
    no: 'Nein',
    noneHint: 'Von diesem Eintrag gibt es keine zwei Versionen mehr.',
    noneTitle: 'Nichts zu entscheiden',
    reason:
      'Dieser Eintrag wurde auch an anderer Stelle geändert. Beide Versionen bleiben, bis du wählst.',
    restoreHint: 'Mit deiner Version wird der gelöschte Eintrag wiederhergestellt.',
    server: 'Server-Version',
    title: 'Version wählen',
    yes: 'Ja',
  },
  copy: 'Als neuen Eintrag speichern',
  copyConfirm: 'Entwurf anlegen',
  copyMessage:
    'Dein Text wird zu einem Entwurf. Der ursprüngliche Eintrag bleibt, wie er ist. Die Dauer des neuen Eintrags zählt also zusätzlich.',
  copyTitle: 'Als neuen Eintrag fortsetzen?',
  discardMessages: {
    appointment:
      'Was du hier geplant oder geändert hast, wird nicht gesendet und von diesem Handy entfernt.',
    attachment: 'Die Datei kommt nicht in die Fallakte und wird endgültig aus Fallnah gelöscht.',
    clockEvent: 'Diese Buchung wird nicht in deiner Arbeitszeit erfasst.',
    entry:
      'Was du hier geschrieben oder geändert hast, liegt nur auf diesem Handy und wird endgültig gelöscht.',
  },
  discardTitle: 'Endgültig verwerfen?',
  emptyHint: 'Was du ohne Verbindung speicherst, wartet hier, bis es gesendet ist.',
  emptyTitle: 'Alles ist gesendet',
  kinds: {
    appointment: 'Termin',
    attachment: 'Anhang',
    cancellation: 'Absage',
    clockEvent: 'Stempeluhr',
    deletion: 'Gelöschter Eintrag',
    entry: 'Eintrag',
  },
  lastSync: 'Zuletzt synchronisiert',
  noAccessReason: 'Kein Zugriff: Du darfst diese Änderung nicht mehr vornehmen.',
  offlineNotice:
    'Du bist offline. Schreibe einfach weiter: Einträge werden gesendet, sobald du verbunden bist.',
  openOutbox: 'Postausgang öffnen',
  outbox: 'Postausgang',
  overdueNotice:
    'Manches wartet seit über vier Stunden. Bis es gesendet ist, liegt es nur auf diesem Handy.',
  pendingCount: '{{count}} nicht gesendet',
  reminderBody: 'Öffne und entsperre Fallnah, sobald du eine Verbindung hast.',
  reminderHint:
    'Gesperrt kann Fallnah nichts senden. Mit Mitteilungen erinnert dich die App nach vier Stunden an Ungesendetes.',
  reminderTitle: 'Es ist noch nicht alles gesendet',
  syncNow: 'Jetzt synchronisieren',
  unreachableNotice:
    'Der Server ist gerade nicht erreichbar. Deine Arbeit ist auf diesem Handy gesichert, und Fallnah versucht es weiter.',
};
