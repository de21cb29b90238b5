import { NIL as NIL_UUID } from 'uuid';

import type { Entry } from '@/domain/types';

import { getCurrentDate, getCurrentInstant } from '@/domain/calendar';
import { sortNewestFirst } from '@/domain/entries';

import { buildEntry } from '../factories';
import { canReadEntry } from './database';
import { authorizeCase, type FakeRequest, Refusal, type RouteHandler } from './request';

export function writeVersion(
  { database, user }: Pick<FakeRequest, 'database' | 'user'>,
  entry: Entry,
  baseVersion: number,
) {
  const savedEntry = {
    ...entry,
    updatedAt: getCurrentInstant(),
    updatedById: user.id,
    version: baseVersion + 1,
  };
  database.entries.set(entry.id, savedEntry);
  database.revisions.push(savedEntry);
  return savedEntry;
}

function authorizeEdit(request: FakeRequest, caseId: string | undefined) {
  const caseFile = authorizeCase(request, caseId);
  if (caseFile.status === 'archived') {
    throw new Refusal(422, 'case_archived');
  }
  return caseFile;
}

function changeEntry(
  request: FakeRequest,
  entry: Entry,
  baseVersion: number,
  changes: Partial<Entry>,
) {
  const { user } = request;
  if (user.role === 'worker' && entry.workerId !== user.id) {
    throw new Refusal(403, 'no_access');
  }
  const isReplay = findReplayedRevision(request, baseVersion, changes) !== undefined;
  if (isReplay || (entry.deleted && changes.deleted)) {
    return entry;
  }
  if (entry.lockReason) {
    throw new Refusal(422, 'entry_locked');
  }
  if (entry.version !== baseVersion) {
    throw new Refusal(409, 'version_conflict', { current: entry });
  }
  return writeVersion(request, { ...entry, ...changes }, baseVersion);
}

function findReplayedRevision(
  { database, pathIds, user }: FakeRequest,
  baseVersion: number,
  changes: Partial<Entry>,
) {
  const expectedFields = {
    ...changes,
    id: pathIds[0],
    updatedById: user.id,
    version: baseVersion + 1,
  };
  return database.revisions.find((revision) =>
    Object.entries(expectedFields).every(([name, value]) => revision[name] === value),
  );
}

function buildTombstone({ id, updatedAt, updatedById, version }: Entry) {
  return buildEntry({
    caseId: NIL_UUID,
    date: '2000-01-01',
    deleted: true,
    durationMinutes: 0,
    id,
    place: null,
    startTime: '00:00',
    text: '',
    updatedAt,
    updatedById,
    version,
    workerId: NIL_UUID,
  });
}

function saveEntry(request: FakeRequest) {
  const { version, ...content } = request.body;
  const [id] = request.pathIds;
  const caseFile = authorizeEdit(request, content.caseId);
  if (content.date > getCurrentDate()) {
    throw new Refusal(422, 'future_date');
  }
  if (
    content.appointmentId &&
    request.database.appointments.get(content.appointmentId)?.caseId !== caseFile.id
  ) {
    throw new Refusal(422, 'invalid_reference');
  }
  const entry = request.database.entries.get(id);
  if (entry) {
    return changeEntry(request, entry, version, { ...content, deleted: false });
  }
  if (caseFile.status !== 'active') {
    throw new Refusal(422, 'case_closed');
  }
  return writeVersion(request, buildEntry({ ...content, id, workerId: request.user.id }), version);
}

export const entryRoutes: Record<string, RouteHandler> = {
  'DELETE /entries/{id}'(request) {
    const entry = request.database.entries.get(request.pathIds[0]);
    const baseVersion = Number(request.query.version);
    try {
      authorizeEdit(request, entry?.caseId);
      return changeEntry(request, entry, baseVersion, { deleted: true });
    } catch (error) {
      const revision = findReplayedRevision(request, baseVersion, { deleted: true });
      if (!revision) {
        throw error;
      }
      return buildTombstone(revision);
    }
  },
  'GET /cases/{id}/entries'(request) {
    const { database, pathIds, query, user } = request;
    const caseFile = authorizeCase(request, pathIds[0]);
    const entries = [...database.entries.values()].filter(
      (entry) =>
        entry.caseId === caseFile.id &&
        canReadEntry(database, user, entry) &&
        (!query.goalId || entry.goalId === query.goalId),
    );
    return { items: sortNewestFirst(entries), nextCursor: null };
  },
  'GET /entries/{id}/history'({ database, pathIds, user }) {
    const current = database.entries.get(pathIds[0]);
    if (!current || !canReadEntry(database, user, current)) {
      throw new Refusal(403, 'no_access');
    }
    const revisions = database.revisions.filter(
      (revision) =>
        revision.id === current.id &&
        revision.version < current.version &&
        canReadEntry(database, user, revision),
    );
    return { current, revisions: revisions.reverse() };
  },
  'PUT /entries/{id}'(request) {
    try {
      return saveEntry(request);
    } catch (error) {
      const { version, ...content } = request.body;
      const revision = findReplayedRevision(request, version, { ...content, deleted: false });
      if (!revision) {
        throw error;
      }
      return { ...revision, lockReason: null };
    }
  },
};
