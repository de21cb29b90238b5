import type * as en from '../en';

export const appointments: typeof en.appointments = {
  beyondWindow:
    'Termine in mehr als 8 Wochen findest du im Fall unter „Termine“. Unter „Heute“ erscheinen sie 8 Wochen vorher.',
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
  upcoming: {
    empty: 'Keine Termine geplant',
    label: 'Anstehend',
    window: 'Die Liste umfasst alle geplanten Termine.',
  },
  worker: 'Fachkraft',
};
