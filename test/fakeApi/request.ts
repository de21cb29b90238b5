import type { Member } from '@/domain/types';

import { canOpenCase, type FakeDatabase } from './database';

export type FakeRequest = {
  body: Record<string, never>;
  database: FakeDatabase;
  /** The values of the route's `{placeholders}`, in order. */
  pathIds: string[];
  query: Record<string, unknown>;
  user: Member;
};

export type RouteHandler = (request: FakeRequest) => unknown;

/** Thrown by a route handler to produce an error response. */
export class Refusal extends Error {
  body: object;
  status: number;

  constructor(status: number, code: string, details = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}

export function authorizeCase({ database, user }: FakeRequest, caseId: string | undefined) {
  const caseFile = database.cases.get(caseId);
  if (!caseFile || !canOpenCase(user, caseFile)) {
    throw new Refusal(403, 'no_access');
  }
  return caseFile;
}
