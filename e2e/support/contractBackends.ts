// The fake API and the real server behind one interface. Both are called through the app's client.
import { getAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/data/client';
import { buildCase, MANAGER, WORKER } from '@test/factories';
import { FakeApi } from '@test/fakeApi';

import { API_ORIGIN, createProvider, exchangeCode } from './provider';

export function createFakeBackend() {
  const fakeApi = new FakeApi();
  const { cases, entries, members } = fakeApi.database;

  function createClient(member) {
    const { token } = fakeApi.createCredentials(member);
    return createApiClient({ adapter: fakeApi.handleRequest, apiOrigin: '', token });
  }

  return {
    archiveCase: (caseId) => fakeApi.editCase({ status: 'archived' }, caseId),
    closeCase: (caseId) => fakeApi.editCase({ status: 'closed' }, caseId),
    createCase(assignedWorkerIds) {
      const id = randomUUID();
      cases.set(id, buildCase({ assignedWorkerIds, id }));
      return id;
    },
    createWorker() {
      const member = { ...WORKER, id: randomUUID() };
      members.set(member.id, member);
      return { api: createClient(member), id: member.id };
    },
    deactivateUser: (userId) => members.set(userId, { ...members.get(userId), active: false }),
    invoiceEntry: (entry) => entries.set(entry.id, { ...entry, lockReason: 'invoiced' }),
    managerApi: createClient(MANAGER),
  };
}

function createRealClient(token: string) {
  return createApiClient({ adapter: getAdapter('fetch'), apiOrigin: API_ORIGIN, token });
}

export async function createRealBackend() {
  const { admin, createCase } = await createProvider();
  await admin.callApi('PATCH /organisation', {
    address: 'Lindenweg 3\n44145 Dortmund',
    iban: 'DE89370400440532013000',
    taxNumber: '314/5700/1234',
  });

  return {
    archiveCase: (caseId) => admin.callApi(`POST /cases/${caseId}/archive`),
    closeCase: (caseId) => admin.callApi(`POST /cases/${caseId}/close`),
    async createCase(assignedWorkerIds) {
      const { id } = await createCase({ assignedWorkerIds });
      return id;
    },
    async createWorker() {
      const { code, userId } = await admin.callApi('POST /invites', {
        displayName: 'Lena Brandt',
        role: 'worker',
      });
      const { token } = await exchangeCode(code);
      return { api: createRealClient(token), id: userId };
    },
    deactivateUser: (userId) => admin.callApi(`POST /members/${userId}/deactivate`),
    async invoiceEntry({ caseId, date, durationMinutes }) {
      const month = date.slice(0, 7);
      const amountCents = Math.round((6250 * durationMinutes) / 60);
      await admin.callApi(`PUT /billing/${month}/cases/${caseId}/review`, {
        amountCents,
        reviewed: true,
      });
      await admin.callApi(`POST /billing/${month}/invoices`);
    },
    managerApi: createRealClient(admin.token),
  };
}
