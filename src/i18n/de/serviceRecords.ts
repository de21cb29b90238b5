import type * as en from '../en';

export const serviceRecords: typeof en.serviceRecords = {
  alreadySigned: 'Bereits unterschrieben',
  clear: 'Löschen',
  emptyHint:
    'Dokumentierte Termine erscheinen hier zur Unterschrift. Mit den Pfeilen wechselst du den Monat.',
  emptyTitle: 'Keine Einträge in diesem Monat',
  // The client reads these, so they use neither "du" nor "Sie".
  errors: {
    entries_changed:
      'Die Einträge wurden gerade geändert. Bitte die Liste noch einmal lesen und neu unterschreiben.',
    nothing_to_sign: 'Es gibt nichts mehr zu unterschreiben',
    signature_empty: 'Bitte zuerst im weißen Feld unterschreiben.',
  },
  getSignature: 'Unterschrift einholen',
  lockHint:
    'Du kannst dein Handy weitergeben: Beim Verlassen des Unterschriftsfelds sperrt sich Fallnah.',
  locksEntries_one: 'Die Unterschrift sperrt diesen Eintrag.',
  locksEntries_other: 'Die Unterschrift sperrt diese {{count}} Einträge.',
  needsConnection: 'Du bist offline. Zum Unterschreiben brauchst du eine Verbindung.',
  openPad: 'Unterschriftsfeld öffnen',
  pad: 'Unterschriftsfeld',
  pendingEntries_one: '1 Eintrag dieses Monats muss vor der Unterschrift noch gesendet werden.',
  pendingEntries_other:
    '{{count}} Einträge dieses Monats müssen vor der Unterschrift noch gesendet werden.',
  refusedEntries_one:
    '1 Eintrag dieses Monats ließ sich nicht senden. Kläre das vor der Unterschrift.',
  refusedEntries_other:
    '{{count}} Einträge dieses Monats ließen sich nicht senden. Kläre das vor der Unterschrift.',
  returnPhone: 'Bitte das Handy zurückgeben.',
  reviewEntries: 'Ansehen',
  sign: 'Unterschreiben',
  signatureOf: 'Unterschrift von {{name}}',
  signedBy: 'Unterschrieben von {{name}}',
  signedTitle: 'Danke, der Nachweis ist unterschrieben',
  signerName: 'Name der Person',
  signerTitle: 'Wer unterschreibt?',
  supplement: 'Nachtrag {{number}}',
  supplementHint_one:
    'Dieser Eintrag kam nach der Unterschrift hinzu. Er kommt auf einen Nachtrag.',
  supplementHint_other:
    'Diese Einträge kamen nach der Unterschrift hinzu. Sie kommen auf einen Nachtrag.',
  title: 'Leistungsnachweis',
  total: '{{hours}} gesamt',
  viewPdf: 'PDF öffnen',
  visitCount_one: '1 Termin',
  visitCount_other: '{{count}} Termine',
};
