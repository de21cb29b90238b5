import type * as en from '../en';

export const entries: typeof en.entries = {
  case: 'Fall',
  characterCount: '{{used}} von {{limit}} Zeichen',
  confidential: 'Vertraulich',
  confidentialHint: 'Du, Fallführung und Leitung',
  date: 'Datum',
  draftFailed: 'Nicht gesichert',
  draftSaved: 'Entwurf gesichert',
  editTitle: 'Eintrag bearbeiten',
  errors: {
    case_archived: 'Der Fall ist archiviert und lässt sich nicht mehr ändern.',
    case_closed: 'Der Fall ist abgeschlossen und nimmt nichts Neues an.',
    case_required: 'Bitte wähl einen Fall aus.',
    entry_locked:
      'Der Eintrag ist unterschrieben oder abgerechnet und lässt sich nicht mehr ändern.',
    future_date:
      'Das Datum liegt in der Zukunft. Einen Termin dokumentierst du am selben Tag oder später.',
    invalid_reference: 'Der verknüpfte Termin oder das Ziel gehört nicht zu diesem Fall.',
    text_required: 'Bitte schreib, was passiert ist.',
  },
  goal: 'Hilfeplanziel',
  locationDenied: 'Fallnah darf deinen Standort nicht nutzen. Du kannst den Ort eintippen.',
  locationSaved: 'Standort gespeichert: {{lat}}, {{lng}}',
  locationUnavailable: 'Standort nicht verfügbar',
  newTitle: 'Neuer Eintrag',
  place: 'Ort',
  placePlaceholder: 'Zum Beispiel: zu Hause',
  removeLocation: 'Standort entfernen',
  save: 'Eintrag speichern',
  startTime: 'Beginn',
  text: 'Was ist passiert?',
  textPlaceholder: 'Beobachtungen, Absprachen, nächste Schritte',
  useLocation: 'Aktuellen Standort verwenden',
};
