import type * as en from '../en';

export const appointments: typeof en.appointments = {
  beyondWindow:
    'Termine in mehr als 8 Wochen findest du im Fall unter „Termine“. Unter „Heute“ erscheinen sie 8 Wochen vorher.',
  cancelAll: {
    action_one: '1 Termin absagen',
    action_other: '{{count}} Termine absagen',
    done_one: '1 Termin abgesagt',
    done_other: '{{count}} Termine abgesagt',
    effect:
      'Abgesagte Termine brauchen keinen Eintrag und buchen keine Stunden. Fallnah benachrichtigt niemanden.',
    question_one: '1 Termin absagen?',
    question_other: '{{count}} Termine absagen?',
  },
  cancellationEffect:
    'Der Termin braucht dann keinen Eintrag und bucht keine Stunden. Du kannst ihn später wiederherstellen.',
  cancelled: {
    action: 'Termin absagen',
    done: 'Termin abgesagt',
    question: 'Diesen Termin absagen?',
  },
  errors: {
    series_ends_before_start: 'Das Datum liegt vor dem ersten Termin.',
    series_too_long: 'Höchstens {{limit}} Termine auf einmal. Bitte wähle ein früheres Datum.',
    worker_not_assigned: 'Die gewählte Fachkraft ist diesem Fall nicht zugewiesen.',
  },
  handover: {
    confirm: 'Übergeben',
    done_one: '1 Termin übergeben',
    done_other: '{{count}} Termine übergeben',
    effect_one: '{{name}} übernimmt den Termin. Zeit und Ort bleiben gleich.',
    effect_other: '{{name}} übernimmt die Termine. Zeiten und Orte bleiben gleich.',
    question_one: '1 Termin übergeben?',
    question_other: '{{count}} Termine übergeben?',
    title: 'Übergeben an',
  },
  incomplete:
    'Die Termine deines Teams ließen sich nicht laden. Die Liste ist vielleicht unvollständig.',
  laterVisitsMissing:
    'Termine in mehr als 8 Wochen ließen sich nicht laden. Die Liste ist vielleicht unvollständig.',
  menu: 'Termin um {{time}} verschieben oder absagen',
  move: 'Termin ändern',
  notMet: {
    action: 'Nicht angetroffen',
    done: 'Als „nicht angetroffen“ vermerkt',
    question: 'Niemanden angetroffen?',
  },
  openCase: 'Fall öffnen',
  outsideApproval: 'Der Termin am {{date}} liegt außerhalb des Bewilligungszeitraums.',
  overlap: 'Überschneidet sich mit {{name}} ({{span}}).',
  ownTitle: 'Meine Termine',
  past: {
    empty: 'Zuletzt keine Termine',
    label: 'Vergangen',
    window: 'Die Liste umfasst die letzten 4 Wochen und jeden Termin, dem noch der Eintrag fehlt.',
  },
  place: 'Ort (optional)',
  plan: 'Termin planen',
  repeat: 'Wöchentlich wiederholen',
  repeatPattern: 'Jeden {{weekday}} um {{time}}',
  repeatUntil: 'Wiederholen bis',
  restore: 'Termin wiederherstellen',
  restored: 'Termin wiederhergestellt',
  save: 'Termin speichern',
  saved_one: 'Termin gespeichert: {{start}}',
  saved_other: '{{count}} Termine gespeichert. Erster: {{start}}',
  seriesSummary_one: '1 Termin, am {{date}}',
  seriesSummary_other:
    '{{count}} Termine, der letzte am {{date}}. Jeder wird einzeln verschoben oder abgesagt.',
  title: 'Termine',
  unattended: {
    action: 'Übergeben oder absagen',
    notice_one: '{{name}} kann diesen Fall nicht mehr öffnen, hat aber noch 1 geplanten Termin.',
    notice_other:
      '{{name}} kann diesen Fall nicht mehr öffnen, hat aber noch {{count}} geplante Termine.',
    offline: 'Zum Übergeben oder Absagen brauchst du eine Verbindung.',
    worker: '{{name}} (kein Zugriff)',
  },
  upcoming: {
    empty: 'Keine Termine geplant',
    label: 'Anstehend',
    window: 'Die Liste umfasst alle geplanten Termine.',
  },
  worker: 'Fachkraft',
};
