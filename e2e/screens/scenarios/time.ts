import { type Scenario, setPhoneState } from './scenario';
import { MEMBER_DETAIL } from './team';

const TIME_ACCOUNT = ['common.tabs.Time', 'time.allDays'];

export const timeScenarios: Scenario[] = [
  { hasOfflineState: true, name: 'Time', role: 'worker', steps: ['common.tabs.Time'] },
  { name: 'Time-clocked-out', role: 'admin', steps: ['common.tabs.Time'] },
  {
    name: 'Time-permissions-denied',
    role: 'admin',
    steps: [
      setPhoneState({ camera: 'denied', location: 'denied' }),
      'common.tabs.Time',
      'time.clock.scan',
    ],
  },
  {
    empty: {
      fields: ['days', 'workedMinutes', 'targetMinutes', 'monthBalanceMinutes'],
      text: 'time.account.emptyTitle',
    },
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'TimeAccount',
    role: 'worker',
    steps: [...TIME_ACCOUNT, 'common.previousMonth'],
  },
  { name: 'TimeAccount-day', role: 'worker', steps: [...TIME_ACCOUNT, 'time.account.corrected'] },
  {
    hasOfflineState: true,
    name: 'WorkSessionEditor',
    role: 'worker',
    steps: ['common.tabs.Time', '08:00', 'time.editor.addBreak'],
  },
  {
    empty: { fields: ['items'], text: 'time.hours.emptyHint' },
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'MyHours',
    role: 'admin',
    steps: [...MEMBER_DETAIL, 'team.member.caseHours'],
  },
  {
    empty: { fields: ['items'], text: 'time.absences.emptyTitle' },
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'Absences',
    role: 'admin',
    steps: ['common.tabs.Time', 'time.absences.title'],
  },
  {
    hasOfflineState: true,
    name: 'AbsenceEditor',
    role: 'admin',
    steps: [...MEMBER_DETAIL, 'team.member.absences', 'time.absences.add'],
  },
];
