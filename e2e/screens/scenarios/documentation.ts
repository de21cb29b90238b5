import { CASE_DETAIL } from './cases';
import { fillField, type Scenario, type Step, waitForText } from './scenario';

const WRITE_ENTRY = [
  '11:00',
  fillField(
    'entries.text',
    'Gespräch mit Jonas und der Klassenleitung. Seit den Ferien war er jeden Tag in der Schule. Lernplan bis März vereinbart.',
  ),
  waitForText('entries.draftSaved'),
];
const ENTRY_DETAIL = [...CASE_DETAIL, '08:30'];

/** Makes the server refuse the next entry by changing its fields in transit. */
function overrideEntryFields(fields: object): Step {
  return ({ page }) =>
    page.route('**/api/entries/*', (route) =>
      route.continue({ postData: { ...route.request().postDataJSON(), ...fields } }),
    );
}

export const documentationScenarios: Scenario[] = [
  {
    empty: { fields: ['appointments'], text: 'today.emptyTitle' },
    hasOfflineState: true,
    name: 'Today',
    role: 'worker',
    steps: [],
  },
  {
    name: 'Today-later-week',
    role: 'worker',
    steps: [
      ...Array.from({ length: 9 }, () => 'today.nextWeek'),
      waitForText('today.laterVisits.action'),
    ],
  },
  { name: 'Today-add', role: 'admin', steps: ['today.add'] },
  {
    empty: { fields: ['appointments'], text: 'today.nothingOpenHint' },
    hasOfflineState: true,
    name: 'OpenDocumentation',
    role: 'worker',
    steps: ['Nowak'],
  },
  { name: 'EntryEditor', role: 'worker', steps: WRITE_ENTRY },
  {
    name: 'EntryEditor-invalid',
    role: 'worker',
    steps: [
      'today.add',
      'entries.newTitle',
      'entries.save',
      waitForText('entries.errors.text_required'),
    ],
  },
  { name: 'EntryDetail', role: 'worker', steps: ENTRY_DETAIL },
  // A manager's snapshot has no entries of other people's cases, so this one needs a request.
  {
    hasRequestStates: true,
    name: 'EntryDetail-uncached',
    role: 'admin',
    steps: ['common.tabs.Billing', 'Nowak', '16:00'],
  },
  {
    empty: { fields: ['appointments', 'items'], text: 'appointments.upcoming.empty' },
    hasOfflineState: true,
    name: 'CaseAppointments',
    role: 'admin',
    steps: [...CASE_DETAIL, 'common.moreActions', 'cases.appointments'],
  },
  {
    name: 'CaseAppointments-worker',
    role: 'worker',
    steps: [...CASE_DETAIL, 'cases.appointments'],
  },
  {
    name: 'AppointmentEditor',
    role: 'admin',
    steps: [
      ...CASE_DETAIL,
      'common.moreActions',
      'cases.appointments',
      'appointments.plan',
      'appointments.repeat',
    ],
  },
  { name: 'Outbox-empty', role: 'worker', steps: ['sync.allSynced'] },
  {
    hasOfflineState: true,
    name: 'Outbox',
    role: 'worker',
    steps: [
      overrideEntryFields({ date: '2028-01-01' }),
      ...WRITE_ENTRY,
      'entries.save',
      waitForText('common.syncStates.failed'),
      'common.back',
      'sync.attentionCount_one',
    ],
  },
  {
    name: 'Conflict',
    role: 'worker',
    steps: [
      overrideEntryFields({ version: 0 }),
      ...ENTRY_DETAIL,
      'common.edit',
      fillField(
        'entries.text',
        'Post sortiert. Beim Wohnungsamt angerufen, eine Antwort kommt nächste Woche.',
      ),
      'common.increaseDuration',
      'entries.save',
      'common.syncStates.conflict',
      'entries.chooseVersion',
    ],
  },
];
