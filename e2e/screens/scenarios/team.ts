import { rewriteResponses, runStep, type Scenario, type Step, waitForText } from './scenario';

export const MEMBER_DETAIL = ['common.tabs.Team', 'Brandt'];
const SETTINGS = ['common.tabs.Team', 'team.settings'];
const OFFICES = [...SETTINGS, 'organisation.offices.title'];
const SITES = [...SETTINGS, 'organisation.sites.title'];

type Row = Record<string, unknown>;

/** Shows Lena Brandt as deactivated. Doing so on the server would end her session. */
const simulateDeactivation: Step = async (phone) => {
  const isLena = ({ displayName }: Row) => String(displayName).includes('Brandt');
  const unattendedVisit = { caseId: '', visitCount: 11, workerId: '' };
  await phone.page.route('**/api/team/unattended-visits', (route) =>
    route.fulfill({ json: { items: [unattendedVisit] } }),
  );
  await runStep(
    phone,
    rewriteResponses({
      cases(cases: Row[]) {
        unattendedVisit.caseId = String(
          cases.find(({ name }) => String(name).includes('Yılmaz')).id,
        );
        return cases;
      },
      members(members: Row[]) {
        unattendedVisit.workerId = String(members.find((member) => isLena(member)).id);
        return members.map((member) => (isLena(member) ? { ...member, active: false } : member));
      },
    }),
  );
};
const UNATTENDED_VISITS = [simulateDeactivation, 'common.tabs.Team', 'Yılmaz'];

export const teamScenarios: Scenario[] = [
  {
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'Team',
    role: 'admin',
    steps: ['common.tabs.Team'],
  },
  {
    name: 'Team-one-member',
    role: 'admin',
    steps: [
      rewriteResponses({
        members: (members: { role: string }[]) => members.filter(({ role }) => role === 'admin'),
        minutes: () => 0,
        pendingInvites: () => [],
        sites: () => [],
        totalMinutes: () => 0,
      }),
      'common.tabs.Team',
      waitForText('team.emptyTitle'),
    ],
  },
  {
    name: 'Team-unattended',
    role: 'admin',
    steps: [simulateDeactivation, 'common.tabs.Team', waitForText('Yılmaz')],
  },
  { name: 'CaseAppointments-unattended', role: 'admin', steps: UNATTENDED_VISITS },
  {
    name: 'CaseAppointments-handover',
    role: 'admin',
    steps: [...UNATTENDED_VISITS, 'appointments.unattended.action'],
  },
  {
    hasOfflineState: true,
    name: 'Invite',
    role: 'admin',
    steps: ['common.tabs.Team', 'team.invite.action'],
  },
  {
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'MemberDetail',
    role: 'admin',
    steps: MEMBER_DETAIL,
  },
  { name: 'MemberDetail-target', role: 'admin', steps: [...MEMBER_DETAIL, 'common.change'] },
  {
    name: 'MemberDetail-deactivation',
    role: 'admin',
    steps: [
      ...MEMBER_DETAIL,
      'team.deactivation.action',
      ({ page }) => page.getByRole('dialog').waitFor(),
    ],
  },
  {
    name: 'MemberDetail-unattended',
    role: 'admin',
    steps: [
      simulateDeactivation,
      'common.tabs.Team',
      waitForText('Yılmaz'),
      // The unattended case's row also names the member, and it can render first.
      ({ page }) =>
        page.getByRole('button', { name: 'Brandt' }).filter({ hasNotText: 'Yılmaz' }).click(),
      waitForText('100:45'),
    ],
  },
  // A new code signs its member out, so this one is for a member without a session.
  {
    name: 'SignInCode',
    role: 'admin',
    steps: ['common.tabs.Team', 'Okafor', 'team.code.replace', 'team.code.replaceConfirm'],
  },
  {
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'OrganisationSettings',
    role: 'admin',
    steps: SETTINGS,
  },
  {
    hasOfflineState: true,
    name: 'ProviderDetails',
    role: 'admin',
    steps: [...SETTINGS, 'organisation.provider.title'],
  },
  {
    empty: { fields: ['items'], text: 'organisation.offices.emptyTitle' },
    hasRequestStates: true,
    name: 'WelfareOffices',
    role: 'admin',
    steps: OFFICES,
  },
  { name: 'WelfareOffices-edit', role: 'admin', steps: [...OFFICES, 'Jugendamt Nord'] },
  {
    empty: { fields: ['items'], text: 'organisation.sites.emptyTitle' },
    hasRequestStates: true,
    name: 'Sites',
    role: 'admin',
    steps: SITES,
  },
  {
    empty: { fields: ['items'], text: 'organisation.sites.removedHint' },
    hasOfflineState: true,
    name: 'SiteDetail',
    role: 'admin',
    steps: [...SITES, 'Nord'],
  },
  {
    hasOfflineState: true,
    name: 'SiteEditor',
    role: 'admin',
    steps: [...SITES, 'Nord', 'organisation.sites.edit'],
  },
];
