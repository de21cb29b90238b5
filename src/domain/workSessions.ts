import type { Schemas } from './types';

import { countMinutesBetween, MINUTE_MS, toLocalDate } from './calendar';

const MAX_OPEN_MINUTES = 16 * 60;

export type ClockEvent = Schemas['ClockEventRequest'];
/** `isPending` is set while one of the session's events is in the outbox. */
export type WorkSession = Schemas['WorkSessionResponse'] & { isPending?: boolean };

export type SessionEvent = {
  event: ClockEvent;
  /** The site that the phone matched, if event is a clock-in. */
  site?: { id: string; name: string };
  /** The id of the session's clock-in event. */
  workSessionId: string;
};

/** Counts between the displayed minutes, as the server does: 08:00:50 to 08:01:10 is 1. */
export function countClockMinutes(start: string, end: string): number {
  const minutes =
    Math.floor(Date.parse(end) / MINUTE_MS) - Math.floor(Date.parse(start) / MINUTE_MS);
  return Math.max(minutes, 0);
}

/** Whether session has been open for over 16 hours, so that only a correction can end it. */
export function isEndMissing(session: WorkSession, now: string): boolean {
  return session.end === null && countMinutesBetween(session.start, now) > MAX_OPEN_MINUTES;
}

function isOpen(session: WorkSession, now: string): boolean {
  return session.end === null && !isEndMissing(session, now);
}

/** Only the last of the ordered sessions can run. An earlier open one needs a correction. */
export function findRunningSession(sessions: WorkSession[], now: string): undefined | WorkSession {
  const lastSession = sessions.at(-1);
  return lastSession && isOpen(lastSession, now) ? lastSession : undefined;
}

export function findOpenBreak(session: WorkSession): Schemas['BreakResponse'] | undefined {
  return session.breaks.find(({ end }) => end === null);
}

/** Returns the elapsed minutes minus breaks. An interval without an end counts until now. */
export function calculateNetMinutes(
  { breaks, end, start }: Pick<WorkSession, 'breaks' | 'end' | 'start'>,
  now: string,
): number {
  return breaks.reduce(
    (minutes, part) => minutes - countClockMinutes(part.start, part.end ?? now),
    countClockMinutes(start, end ?? now),
  );
}

export function calculateWorkedMinutes(session: WorkSession, now: string): number {
  return isEndMissing(session, now) ? 0 : calculateNetMinutes(session, now);
}

export function sumWorkedMinutes(sessions: WorkSession[], now: string): number {
  return sessions.reduce((total, session) => total + calculateWorkedMinutes(session, now), 0);
}

/** Returns each session of clock once, earliest first. */
export function listSessions(clock: Schemas['ClockState']): WorkSession[] {
  const { openSession, sessions, unclosedSessions } = clock;
  const allSessions = [...unclosedSessions, ...sessions, ...(openSession ? [openSession] : [])];
  return [...new Map(allSessions.map((session) => [session.id, session])).values()].sort(
    (a, b) => Date.parse(a.start) - Date.parse(b.start),
  );
}

function startSession({ event, site }: SessionEvent): WorkSession {
  return {
    breaks: [],
    corrected: false,
    date: toLocalDate(event.at),
    end: null,
    id: event.id,
    isPending: true,
    method: event.method ?? null,
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    start: event.at,
    workedMinutes: 0,
  };
}

/** Applies a break event or a clock-out. A clock-out also ends an open break. */
function continueSession(session: WorkSession, { at, type }: ClockEvent): WorkSession {
  const breaks =
    type === 'breakStart'
      ? [...session.breaks, { end: null, start: at }]
      : session.breaks.map(({ end, start }) => ({ end: end ?? at, start }));
  return { ...session, breaks, end: type === 'out' ? at : null, isPending: true };
}

/** Returns the code with which the server would refuse event as out of sequence. */
export function findSequenceError(
  sessions: WorkSession[],
  { event: { at, type }, workSessionId }: SessionEvent,
): string | undefined {
  if (type === 'in') {
    const isRepeated = sessions.some((item) => item.id === workSessionId || isOpen(item, at));
    return isRepeated ? 'already_clocked_in' : undefined;
  }
  const session = findRunningSession(sessions, at);
  if (session?.id !== workSessionId) {
    return 'not_clocked_in';
  }
  const lastBreak = session.breaks.at(-1);
  if (countMinutesBetween(lastBreak?.end ?? lastBreak?.start ?? session.start, at) < 0) {
    return 'clock_event_out_of_order';
  }
  if (findOpenBreak(session)) {
    return type === 'breakStart' ? 'already_on_break' : undefined;
  }
  return type === 'breakEnd' ? 'not_on_break' : undefined;
}

/** Skips an event that is out of sequence, such as one that initialSessions already contain. */
export function applySessionEvents(
  initialSessions: WorkSession[],
  sessionEvents: SessionEvent[],
): WorkSession[] {
  let sessions = initialSessions;
  for (const sessionEvent of sessionEvents) {
    const { event, workSessionId } = sessionEvent;
    if (findSequenceError(sessions, sessionEvent)) {
      continue;
    }
    sessions =
      event.type === 'in'
        ? [...sessions, startSession(sessionEvent)]
        : sessions.map((item) => (item.id === workSessionId ? continueSession(item, event) : item));
  }
  return sessions;
}
