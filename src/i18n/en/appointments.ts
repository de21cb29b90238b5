export const appointments = {
  beyondWindow:
    'Visits more than 8 weeks ahead are listed under Appointments in the case. They appear on Today 8 weeks before their date.',
  cancellationEffect: 'The visit then needs no entry and books no hours. You can restore it later.',
  cancelled: {
    action: 'Mark as cancelled',
    done: 'Visit cancelled',
    question: 'Is this visit cancelled?',
  },
  errors: {
    series_ends_before_start: 'This date is before the first visit.',
    series_too_long: 'At most {{limit}} visits at once. Please choose an earlier date.',
    worker_not_assigned: 'The chosen care worker is not assigned to this case.',
  },
  incomplete: 'Your colleagues’ visits could not be loaded. The list may be incomplete.',
  laterVisitsMissing:
    'Visits more than 8 weeks ahead could not be loaded. The list may be incomplete.',
  menu: 'Move or cancel the {{time}} visit',
  move: 'Move or change visit',
  notMet: {
    action: 'Mark as not met',
    done: 'Visit marked as not met',
    question: 'Was nobody there?',
  },
  openCase: 'Open case',
  outsideApproval: 'The visit on {{date}} is outside the approval period.',
  overlap: 'Overlaps with {{name}} ({{span}}).',
  past: {
    empty: 'No recent visits',
    label: 'Past',
    window: 'The list covers the last 4 weeks and every visit that still needs its entry.',
  },
  place: 'Place (optional)',
  plan: 'Plan a visit',
  repeat: 'Repeat weekly',
  repeatPattern: 'Every {{weekday}} at {{time}}',
  repeatUntil: 'Repeat until',
  restore: 'Restore visit',
  restored: 'Visit restored',
  save: 'Save visit',
  saved_one: 'Visit saved: {{start}}',
  saved_other: '{{count}} visits saved. First: {{start}}',
  seriesSummary_one: '1 visit, on {{date}}',
  seriesSummary_other:
    '{{count}} visits, the last on {{date}}. Each is moved or cancelled on its own.',
  title: 'Appointments',
  upcoming: {
    empty: 'No visits planned',
    label: 'Upcoming',
    window: 'The list covers all planned visits.',
  },
  worker: 'Care worker',
};
