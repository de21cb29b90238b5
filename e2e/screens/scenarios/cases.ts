import { fillField, runStep, type Scenario, type Step, waitForText } from './scenario';

export const CASE_DETAIL = ['common.tabs.Cases', 'Yılmaz'];
const ARCHIVE = ['common.tabs.Cases', 'cases.archive.title'];
const SERVICE_RECORD = [...CASE_DETAIL, 'cases.serviceRecord'];

/** One step, because the editor requests the offices when it opens and the picker shows the result. */
const openOfficePicker: Step = async (phone) => {
  await runStep(phone, 'cases.editor.editTitle');
  await runStep(phone, `${phone.translateText('organisation.offices.field')}:`);
};

export const caseScenarios: Scenario[] = [
  {
    empty: { fields: ['appointments', 'cases', 'entries'], text: 'cases.emptyManagerTitle' },
    name: 'Cases',
    role: 'admin',
    steps: ['common.tabs.Cases'],
  },
  {
    empty: { fields: ['entries', 'items'], text: 'cases.noEntriesTitle' },
    hasOfflineState: true,
    name: 'CaseDetail',
    role: 'admin',
    steps: CASE_DETAIL,
  },
  {
    hasRequestStates: true,
    name: 'CaseDetail-archived',
    role: 'admin',
    steps: [...ARCHIVE, 'Wagner'],
  },
  {
    empty: { fields: ['items'], text: 'files.emptyTitle' },
    name: 'CaseDetail-attachments',
    role: 'worker',
    steps: [
      ...CASE_DETAIL,
      'cases.attachments',
      ({ page }) => page.getByTestId('thumbnail').nth(1).waitFor(),
    ],
  },
  {
    empty: { fields: ['goals'], text: 'cases.goal.emptyTitle' },
    name: 'CaseDetail-goals',
    role: 'admin',
    steps: [...CASE_DETAIL, 'cases.goals'],
  },
  {
    name: 'CaseDetail-close',
    role: 'admin',
    steps: [...CASE_DETAIL, 'common.moreActions', 'cases.statusChanges.close.action'],
  },
  {
    hasOfflineState: true,
    name: 'CaseEditor',
    role: 'admin',
    steps: [...CASE_DETAIL, 'common.moreActions', 'cases.editor.editTitle'],
  },
  {
    name: 'CaseEditor-unassign',
    role: 'admin',
    steps: [
      ...CASE_DETAIL,
      'common.moreActions',
      'cases.editor.editTitle',
      'Haddad',
      ({ page }) => page.getByRole('checkbox', { name: 'Haddad' }).click(),
      'common.done',
      'cases.editor.save',
      waitForText('cases.unassign.action'),
    ],
  },
  // Case detail has loaded the case before the editor opens, so only the offices can be missing.
  {
    hasRequestStates: true,
    name: 'CaseEditor-offices',
    role: 'admin',
    steps: [...CASE_DETAIL, 'common.moreActions', openOfficePicker],
  },
  {
    empty: { fields: ['entries', 'items'], text: 'cases.goal.noEntriesHint' },
    name: 'GoalDetail',
    role: 'admin',
    steps: [...CASE_DETAIL, 'cases.goals', 'Verlässliche Morgenroutine'],
  },
  {
    empty: { fields: ['items'], text: 'cases.accessLog.emptyTitle' },
    hasRequestStates: true,
    name: 'AccessLog',
    role: 'admin',
    steps: [...CASE_DETAIL, 'common.moreActions', 'cases.accessLog.title'],
  },
  {
    empty: { fields: ['items'], text: 'cases.archive.emptyTitle' },
    hasRequestStates: true,
    name: 'Archive',
    role: 'admin',
    steps: ARCHIVE,
  },
  {
    hasRequestStates: true,
    name: 'FileViewer',
    role: 'worker',
    steps: [...CASE_DETAIL, 'cases.attachments', 'Familienbild'],
  },
  {
    empty: { fields: ['unsignedRows'], text: 'serviceRecords.emptyTitle' },
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'ServiceRecord',
    role: 'worker',
    steps: SERVICE_RECORD,
  },
  {
    name: 'ServiceRecord-signed',
    role: 'worker',
    steps: [...SERVICE_RECORD, 'common.previousMonth'],
  },
  {
    name: 'ServiceRecord-signing',
    role: 'worker',
    steps: [
      ...SERVICE_RECORD,
      'serviceRecords.getSignature',
      fillField('serviceRecords.signerName', 'Ayşe Yılmaz'),
      'serviceRecords.openPad',
      waitForText('serviceRecords.clear'),
    ],
  },
];
