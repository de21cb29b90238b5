import { createHash } from 'node:crypto';

import { applySessionEvents, type ClockEvent, type WorkSession } from '@/domain/workSessions';

import type { FakeApi } from '.';

import { Refusal } from './request';

export const SITE_TOKEN = 'site-token';
export const SITE = {
  id: 'site',
  lat: 51.5256,
  lng: 7.4592,
  name: 'Büro Nord',
  qrTokenHash: createHash('sha256').update(SITE_TOKEN).digest('hex'),
  radiusM: 150,
};

/** By default, a session that has been running since 08:00 today. */
export function buildWorkSession(fields: Partial<WorkSession> = {}): WorkSession {
  return {
    breaks: [],
    corrected: false,
    date: '2027-01-14',
    end: null,
    id: 'work-session',
    method: 'qr',
    siteId: SITE.id,
    siteName: SITE.name,
    start: '2027-01-14T07:00:00Z',
    workedMinutes: 0,
    ...fields,
  };
}

function buildAccountDay(session: WorkSession) {
  return {
    absenceKind: null,
    balanceMinutes: null,
    breakMinutes: 0,
    corrections: [],
    date: session.date,
    holiday: false,
    needsEnd: false,
    requiredBreakMinutes: 0,
    sessions: [session],
    targetMinutes: 468,
    workedMinutes: session.workedMinutes,
  };
}

/** Adds SITE and the time clock's routes to api. Returns the requests that they accepted. */
export function addClockRoutes(api: FakeApi, initialSessions: WorkSession[]) {
  const clockServer = {
    corrections: [] as object[],
    events: [] as ClockEvent[],
    /** Refuses the next event of a type with the code. */
    refusalCodes: new Map<ClockEvent['type'], string>(),
  };
  const { snapshotFields } = api.database;
  const listOtherSessions = (id: string) =>
    snapshotFields.clock.sessions.filter((session) => session.id !== id);

  function storeSessions(sessions: WorkSession[]) {
    snapshotFields.clock = {
      openSession: null,
      sessions: sessions.map((session) => ({ ...session, isPending: undefined })),
      unclosedSessions: [],
    };
  }

  snapshotFields.sites = [SITE];
  storeSessions(initialSessions);
  api.setRoute('POST /clock-events', ({ body }) => {
    const event = body as unknown as ClockEvent;
    const refusalCode = clockServer.refusalCodes.get(event.type);
    if (clockServer.refusalCodes.delete(event.type)) {
      throw new Refusal(422, refusalCode);
    }
    const { sessions } = snapshotFields.clock;
    const workSessionId = event.type === 'in' ? event.id : sessions.at(-1)?.id;
    clockServer.events.push(event);
    storeSessions(applySessionEvents(sessions, [{ event, site: SITE, workSessionId }]));
    return { clock: snapshotFields.clock, id: event.id };
  });
  api.setRoute('PUT /work-sessions/{id}', ({ body, pathIds: [id] }) => {
    const session = buildWorkSession({ ...body, corrected: true, id });
    clockServer.corrections.push({ ...body, id });
    storeSessions([...listOtherSessions(id), session]);
    return session;
  });
  api.setRoute('POST /work-sessions/{id}/remove', ({ body, pathIds: [id] }) => {
    clockServer.corrections.push({ ...body, id });
    storeSessions(listOtherSessions(id));
    return null;
  });
  for (const path of ['/me', '/members/{id}']) {
    api.setRoute(`GET ${path}/time-account`, ({ query }) => ({
      accountBalanceMinutes: 690,
      days: snapshotFields.clock.sessions.slice(0, 1).map((session) => buildAccountDay(session)),
      month: query.month,
      monthBalanceMinutes: -45,
      nextAbsence: null,
      targetMinutes: 9360,
      workedMinutes: 3699,
    }));
  }
  return clockServer;
}
