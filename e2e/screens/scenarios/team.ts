import { rewriteResponses, type Scenario, waitForText } from './scenario';

export const MEMBER_DETAIL = ['common.tabs.Team', 'Brandt'];
const SETTINGS = ['common.tabs.Team', 'team.settings'];
const OFFICES = [...SETTINGS, 'organisation.offices.title'];
const SITES = [...SETTINGS, 'organisation.sites.title'];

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
