import { v4 as generateUuid } from 'uuid';

import type { CaseFile } from '@/domain/types';

import type { FakeApi } from '.';

import { buildCase, NOW } from '../factories';
import { authorizeCase, type FakeRequest, Refusal, type RouteHandler } from './request';

function updateCase(request: FakeRequest, changes: Partial<CaseFile>) {
  const caseFile = { ...authorizeCase(request, request.pathIds[0]), ...changes };
  request.database.cases.set(caseFile.id, caseFile);
  return caseFile;
}

function readContent({ body }: FakeRequest) {
  const content: Partial<CaseFile> = body;
  return {
    ...content,
    goals: content.goals.map((goal) => ({ achieved: false, id: generateUuid(), ...goal })),
  };
}

const caseRoutes: Record<string, RouteHandler> = {
  'GET /welfare-offices': () => ({
    items: [{ address: null, email: null, id: 'welfare-office', name: 'Jugendamt Nord' }],
  }),
  'PATCH /cases/{id}/goals/{goalId}'(request) {
    const [caseId, goalId] = request.pathIds;
    const { goals } = authorizeCase(request, caseId);
    return updateCase(request, {
      goals: goals.map((goal) => (goal.id === goalId ? { ...goal, ...request.body } : goal)),
    });
  },
  'POST /archive/search': ({ body, database }) => ({
    items: [...database.cases.values()].filter(
      ({ name, status }) => status === 'archived' && name.includes(body.search),
    ),
    nextCursor: null,
  }),
  'POST /cases'(request) {
    const caseFile = buildCase(readContent(request));
    request.database.cases.set(caseFile.id, caseFile);
    return caseFile;
  },
  'POST /cases/{id}/archive': (request) =>
    updateCase(request, { closedAt: NOW, status: 'archived' }),
  'POST /cases/{id}/close': (request) => updateCase(request, { closedAt: NOW, status: 'closed' }),
  'POST /cases/{id}/reopen': (request) => updateCase(request, { closedAt: null, status: 'active' }),
  'POST /cases/{id}/restore': (request) => updateCase(request, { status: 'closed' }),
  'PUT /cases/{id}'(request) {
    const current = authorizeCase(request, request.pathIds[0]);
    if (current.version !== request.body.version) {
      throw new Refusal(409, 'version_conflict', { current });
    }
    return updateCase(request, { ...readContent(request), version: current.version + 1 });
  },
};

/** Adds the routes with which managers maintain cases. Pass it to renderApp as `prepare`. */
export function addCaseRoutes({ api }: { api: FakeApi }) {
  api.setRoutes(caseRoutes);
}
