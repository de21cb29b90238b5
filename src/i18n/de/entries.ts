import type * as en from '../en';

export const entries: typeof en.entries = {
  case: 'Fall',
  changedAt: 'Geändert: {{instant}} · {{name}}',
  characterCount: '{{used}} von {{limit}} Zeichen',
  chooseVersion: 'Version wählen',
  confidential: 'Vertraulich',
  confidentialHint: 'Du, Fallführung und Leitung',
  conflictNotice:
    'Der Eintrag wurde auch an anderer Stelle geändert. Beide Versionen bleiben erhalten, bis du eine wählst.',
  continueDraftHint: 'Du hast einen Entwurf zum {{date}}.',
  date: 'Datum',
  delete: 'Eintrag löschen',
  deleted: 'Eintrag gelöscht',
  deletedVersion: 'Version {{number}} (gelöscht)',
  deleteLinkedMessage:
    'Der Eintrag verschwindet aus der Fallakte und seine Zeit ({{duration}}) zählt nicht mehr. Die Doku zum Termin ist dann wieder offen.',
  deleteMessage:
    'Der Eintrag verschwindet aus der Fallakte und seine Zeit ({{duration}}) zählt nicht mehr.',
  deleteTitle: 'Eintrag löschen?',
  detailTitle: 'Eintrag',
  discardDraft: 'Entwurf verwerfen',
  discardDraftTitle: 'Entwurf verwerfen?',
  discardEditMessage:
    'Deine Änderungen werden endgültig gelöscht. Der gespeicherte Eintrag bleibt, wie er ist.',
  discardNewMessage: 'Der Text liegt nur auf diesem Handy und wird endgültig gelöscht.',
  draft: 'Entwurf',
  draftFailed: 'Nicht gesichert',
  draftNotice: 'Du hast Änderungen an diesem Eintrag noch nicht gespeichert.',
  drafts: 'Entwürfe',
  draftSaved: 'Entwurf',
  editTitle: 'Eintrag bearbeiten',
  errors: {
    case_archived: 'Der Fall ist archiviert und lässt sich nicht mehr ändern.',
    case_closed: 'Der Fall ist beendet und nimmt nichts Neues an.',
    case_required: 'Bitte wähle einen Fall aus.',
    draft_case_closed:
      'Der Fall ist beendet und nimmt keine neuen Einträge an. Dein Text bleibt als Entwurf, bis die Leitung ihn wieder aufnimmt.',
    draft_case_unavailable:
      'Du hast keinen Zugriff mehr auf den Fall. Dein Text bleibt als Entwurf: Frag deine Leitung oder wähle einen anderen Fall.',
    entry_locked:
      'Der Eintrag ist unterschrieben oder abgerechnet und lässt sich nicht mehr ändern.',
    future_date:
      'Das Datum liegt in der Zukunft. Einen Termin dokumentierst du am selben Tag oder später.',
    invalid_reference: 'Der verknüpfte Termin oder das Ziel gehört nicht zu diesem Fall.',
    text_required: 'Bitte schreibe, was passiert ist.',
  },
  failedNotice:
    'Der Server hat deine letzte Änderung nicht angenommen. Sie liegt noch auf diesem Handy.',
  goal: 'Hilfeplanziel',
  history: 'Verlauf',
  link: {
    add: 'Mit dem Termin verknüpfen',
    cancelled:
      'Der Termin ist als abgesagt oder nicht angetroffen vermerkt. Speichern bucht die Stunden trotzdem.',
    copyStart: 'Datum und Uhrzeit übernehmen',
    linked: 'Verknüpft mit dem Termin {{times}}.',
    offer: 'Der Termin {{times}} an diesem Tag hat noch keinen Eintrag.',
    otherDay: 'Der verknüpfte Termin ist für einen anderen Tag geplant: {{span}}.',
    remove: 'Verknüpfung lösen',
  },
  locationDenied: 'Fallnah darf deine Position nicht nutzen. Du kannst den Ort eintippen.',
  locationSaved: 'Position gespeichert: {{lat}}, {{lng}}',
  locationUnavailable: 'Position nicht verfügbar',
  newTitle: 'Neuer Eintrag',
  noCase: 'Kein Fall gewählt',
  place: 'Ort',
  placePlaceholder: 'z. B. zu Hause',
  previousEntry: 'Vorheriger Eintrag',
  readOnlyReasons: {
    archived: 'Der Fall ist archiviert. Seine Einträge lassen sich nur lesen.',
    invoiced: 'Gesperrt: Der Eintrag gehört zu einer ausgestellten Rechnung.',
    notAuthor: 'Den Eintrag können nur die Leitung und die Person ändern, die ihn geschrieben hat.',
    signed: 'Gesperrt: Der Eintrag gehört zu einem unterschriebenen Leistungsnachweis.',
  },
  removeLocation: 'Position entfernen',
  resumeDraft: 'Weiterschreiben',
  save: 'Eintrag speichern',
  showReason: 'Grund anzeigen',
  startTime: 'Beginn',
  text: 'Was ist passiert?',
  textPlaceholder: 'Beobachtungen, Absprachen, nächste Schritte',
  unavailableCase: 'Fall nicht mehr verfügbar',
  unsavedEdit: 'Offene Änderung',
  useLocation: 'Aktuelle Position nutzen',
  version: 'Version {{number}}',
  warnings: {
    hoursExceeded:
      'Mit diesem Eintrag liegt der {{month}} {{excess}} über den bewilligten {{granted}}. Du kannst trotzdem speichern.',
    hoursLow:
      'Mit diesem Eintrag sind im {{month}} {{used}} von bewilligten {{granted}} geleistet.',
    outsideApproval:
      'Außerhalb des Bewilligungszeitraums. Der Eintrag wird gespeichert, aber nicht abgerechnet.',
    overlap: 'Überschneidet sich mit dem Eintrag zu {{name}}, {{times}}.',
  },
  writtenAt: 'Geschrieben: {{instant}}',
};
