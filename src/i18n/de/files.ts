import type * as en from '../en';

export const files: typeof en.files = {
  actionsFor: 'Aktionen für {{title}}',
  add: 'Anhang hinzufügen',
  attach: 'Anhängen',
  cameraDenied:
    'Fallnah darf die Kamera nicht nutzen. Erlaube es in den Einstellungen oder wähle ein vorhandenes Foto.',
  caption: 'Beschreibung',
  captionPlaceholder: 'Worum geht es? (optional)',
  discardMessage:
    'Sie ist noch nicht in der Fallakte und wird aus Fallnah gelöscht. Ein hier aufgenommenes Foto liegt nicht in deiner Galerie.',
  discardTitle: 'Datei verwerfen?',
  emptyHint:
    'Fotografiere einen Brief oder füge ein Dokument hinzu. Das geht auch ohne Verbindung.',
  emptyReadOnlyHint: 'Diese Fallakte enthält keine Fotos oder Dokumente.',
  emptyTitle: 'Keine Anhänge',
  errors: {
    file_empty: 'Diese Datei ist leer. Bitte wähle eine andere.',
    file_entry_missing:
      'Den Eintrag dazu gibt es nicht mehr. Teile die Datei, um sie zu behalten, oder verwirf sie.',
    file_missing: 'Die Datei ist nicht mehr auf diesem Handy. Verwirf sie und füge sie neu hinzu.',
    file_storage_full:
      'Der Speicher deines Handys ist voll. Schaffe Platz und füge die Datei neu hinzu.',
    file_too_large: 'Diese Datei ist größer als 15 MB. Bitte wähle eine kleinere.',
    file_type_unsupported:
      'Dieser Dateityp lässt sich nicht anhängen. Wähle ein Foto (JPEG, PNG, HEIC) oder eine PDF-, Office-, OpenDocument- oder Textdatei.',
    file_unconfirmed: 'Du hast diese Datei ausgewählt, aber noch nicht angehängt.',
    file_unreadable:
      'Das Foto oder die Datei ließ sich nicht lesen. Bitte versuche es noch einmal.',
    image_too_large: 'Die Auflösung dieses Fotos ist zu hoch. Bitte wähle eine kleinere Version.',
    image_unreadable: 'Dieses Foto ist beschädigt und lässt sich nicht öffnen.',
  },
  listFailed: 'Die Anhänge ließen sich nicht laden. {{reason}}',
  noPreview: 'Keine Vorschau',
  noPreviewHint: 'Fallnah zeigt Fotos und PDFs. Öffne diese Datei in einer anderen App.',
  offlineHint: 'Du bist offline. Frühere Anhänge erscheinen, sobald du verbunden bist.',
  openAttachments: 'Anhänge öffnen',
  openElsewhere: 'In anderer App öffnen',
  queuedHint: 'Liegt verschlüsselt auf deinem Handy und wird automatisch hochgeladen.',
  removed: 'Anhang entfernt',
  removeMessage: '„{{title}}“ verschwindet für das ganze Team aus der Fallakte.',
  removeTitle: 'Anhang entfernen?',
  showOlder: 'Ältere Anhänge anzeigen',
  sourceHints: {
    camera: 'Landet nicht in deiner Galerie',
    document: 'PDF, Office oder Text, bis 15\u00A0MB',
    library: 'Wird ohne Positionsdaten abgelegt',
  },
  sources: { camera: 'Foto aufnehmen', document: 'Dokument wählen', library: 'Foto wählen' },
  unconfirmed: 'Noch nicht angehängt',
  uploading: 'Upload',
  uploadingPercent: 'Lädt hoch · {{percent}} %',
  viewFailedHint:
    'Die Datei ist vielleicht beschädigt oder passwortgeschützt. Versuche eine andere App.',
};
