import type { WelfareOffice } from '@/domain/organisation';
import type { Site } from '@/domain/sites';
import type { MemberDetail, TeamMember } from '@/domain/team';

import type { FakeApi } from '.';
import type { RouteHandler } from './request';

import { ORGANISATION } from '../factories';

export const SIGN_IN_CODE = '7K2M-9QXA-4TRB-H6WD-3NPC';

export type ManagementData = {
  /** Overrides the fields of members, by id. */
  memberFields?: Record<string, Partial<MemberDetail & TeamMember>>;
  offices?: WelfareOffice[];
  sites?: Site[];
};

function buildSignInCode(userId: string) {
  return { code: SIGN_IN_CODE, expiresAt: '2027-01-21T12:12:00Z', userId };
}

function buildTeamRoutes(
  { database }: FakeApi,
  { memberFields = {} }: ManagementData,
): Record<string, RouteHandler> {
  const fieldsById = { ...memberFields };

  function getMember(userId: string) {
    return {
      absences: [],
      codeExpiresAt: null,
      firstSignedInAt: '2026-09-01T08:00:00Z',
      hourlyRateCents: null,
      minutes: 0,
      targets: [],
      ...database.members.get(userId),
      ...fieldsById[userId],
    };
  }

  function updateMember(userId: string, fields: object) {
    fieldsById[userId] = { ...fieldsById[userId], ...fields };
    return getMember(userId);
  }

  return {
    'DELETE /members/{id}/targets/{targetId}': ({ pathIds: [userId, targetId] }) =>
      updateMember(userId, {
        targets: getMember(userId).targets.filter(({ id }) => id !== targetId),
      }),
    'GET /members/{id}': ({ pathIds }) => getMember(pathIds[0]),
    'GET /members/{id}/time-account': () => ({
      accountBalanceMinutes: 165,
      nextAbsence: null,
      workedMinutes: 3000,
    }),
    'GET /members/{id}/undocumented-visits': () => ({ items: [] }),
    'GET /team'() {
      const members = [...database.members.keys()].map((userId) => getMember(userId));
      const pendingInvites = members.filter(
        ({ active, firstSignedInAt }) => active && !firstSignedInAt,
      );
      return {
        members: members.filter((member) => !pendingInvites.includes(member)),
        pendingInvites,
        totalMinutes: members.reduce((total, { minutes }) => total + minutes, 0),
      };
    },
    'GET /team/unattended-visits': () => ({ items: [] }),
    'PATCH /members/{id}': ({ body, pathIds }) => updateMember(pathIds[0], body),
    'POST /invites'({ body: { displayName, role, targetWeeklyMinutes: weeklyMinutes } }) {
      const id = `member-${database.members.size}`;
      const signInCode = buildSignInCode(id);
      database.members.set(id, { active: true, displayName, id, role });
      updateMember(id, {
        codeExpiresAt: signInCode.expiresAt,
        firstSignedInAt: null,
        targets:
          weeklyMinutes === null
            ? []
            : [{ id: 'target', validFrom: null, weeklyMinutes, workdays: [1, 2, 3, 4, 5] }],
      });
      return signInCode;
    },
    'POST /members/{id}/deactivate': ({ pathIds }) => updateMember(pathIds[0], { active: false }),
    'POST /members/{id}/reactivate': ({ pathIds }) => updateMember(pathIds[0], { active: true }),
    'POST /members/{id}/sign-in-code': ({ pathIds }) => buildSignInCode(pathIds[0]),
    'POST /members/{id}/targets': ({ body, pathIds: [userId] }) =>
      updateMember(userId, {
        targets: [...getMember(userId).targets, { ...body, id: 'new-target' }],
      }),
    'PUT /members/{id}/role': ({ body, pathIds: [userId] }) => ({
      member: updateMember(userId, body),
      signInCode: body.role === 'admin' ? buildSignInCode(userId) : null,
    }),
  };
}

/** List, create, update and delete routes for the records under path. */
function buildCollectionRoutes(
  path: string,
  recordsById: Map<string, object>,
  generatedFields = {},
): Record<string, RouteHandler> {
  function saveRecord(id: string, fields: object) {
    return recordsById
      .set(id, { ...generatedFields, ...recordsById.get(id), ...fields, id })
      .get(id);
  }

  return {
    [`DELETE ${path}/{id}`]: ({ pathIds }) => recordsById.delete(pathIds[0]),
    [`GET ${path}`]: () => ({ items: [...recordsById.values()] }),
    [`POST ${path}`]: ({ body }) => saveRecord(`record-${recordsById.size}`, body),
    [`PUT ${path}/{id}`]: ({ body, pathIds }) => saveRecord(pathIds[0], body),
  };
}

function buildOrganisationRoutes({
  offices = [],
  sites = [],
}: ManagementData): Record<string, RouteHandler> {
  const sitesById = new Map(sites.map((site) => [site.id, { ...site }]));
  const organisation = {
    ...ORGANISATION,
    address: null,
    iban: null,
    paymentTermDays: 30,
    state: 'NW',
    taxNumber: null,
    vatExemptionNote: 'Umsatzsteuerfrei nach § 4 Nr. 25 UStG',
  };
  return {
    ...buildCollectionRoutes('/sites', sitesById, { qrToken: 'first-token' }),
    ...buildCollectionRoutes(
      '/welfare-offices',
      new Map(offices.map((office) => [office.id, office])),
    ),
    'GET /organisation': () => organisation,
    'PATCH /organisation': ({ body }) => Object.assign(organisation, body),
    'POST /sites/{id}/token': ({ pathIds }) =>
      Object.assign(sitesById.get(pathIds[0]), { qrToken: 'second-token' }),
  };
}

export function addManagementRoutes(api: FakeApi, data: ManagementData = {}) {
  api.setRoutes({ ...buildTeamRoutes(api, data), ...buildOrganisationRoutes(data) });
}
