import { DateTime } from 'luxon';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { API_PORT } from './environment';

export const API_ORIGIN = `http://127.0.0.1:${API_PORT}`;

export function getBerlinTime() {
  return DateTime.now().setZone('Europe/Berlin');
}

/** Sends a request such as `POST /cases` to the real server and returns its JSON body. */
export async function callApi(
  requestLine: string,
  { body, token }: { body?: object; token?: string } = {},
) {
  const [method, path] = requestLine.split(' ');
  const response = await fetch(API_ORIGIN + path, {
    body: body && JSON.stringify(body),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    method,
  });
  if (!response.ok) {
    throw new Error(`${requestLine} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

export async function exchangeCode(code: string) {
  const { token, user } = await callApi('POST /auth/exchange', { body: { code } });
  return {
    callApi: (requestLine: string, body?: object) => callApi(requestLine, { body, token }),
    token,
    user,
  };
}

export async function getDatabaseUrl() {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  databaseUrl.pathname = await callApi('GET /dev/database-name');
  return databaseUrl.href;
}

/** Runs `fallnah create-organisation` and returns the admin's sign-in code. */
export async function createOrganisation(): Promise<string> {
  const { stdout } = await promisify(execFile)(
    '.venv/bin/fallnah',
    [
      'create-organisation',
      '--name',
      'Jugendhilfe Lindenhof',
      '--admin-name',
      'Sabine Krüger',
      '--state',
      'NW',
    ],
    // `poetry -C server install` can write a shebang that is relative to `server`.
    { cwd: 'server', env: { ...process.env, DATABASE_URL: await getDatabaseUrl() } },
  );
  return stdout.trim().split('\n').at(-1);
}

export type Provider = Awaited<ReturnType<typeof createProvider>>;

/** A new organisation with a manager, two workers and their case. Each member has an unused code. */
export async function createProvider() {
  const admin = await exchangeCode(await createOrganisation());
  const manager = await admin.callApi('POST /invites', {
    displayName: 'Petra Vogel',
    role: 'manager',
  });
  const worker = await admin.callApi('POST /invites', {
    displayName: 'Lena Brandt',
    role: 'worker',
  });
  const otherWorker = await admin.callApi('POST /invites', {
    displayName: 'Tarek Haddad',
    role: 'worker',
  });
  const welfareOffice = await admin.callApi('POST /welfare-offices', {
    address: 'Am Stadthaus 4\n44145 Dortmund',
    name: 'Jugendamt Nord',
  });

  function createCase(fields = {}) {
    return admin.callApi('POST /cases', {
      approvalPeriods: [
        {
          endDate: '2098-12-31',
          grantedMinutesPerMonth: 1200,
          rateCents: 6250,
          startDate: '2020-01-01',
        },
      ],
      assignedWorkerIds: [worker.userId, otherWorker.userId],
      caseLeadId: admin.user.id,
      clientRef: 'N-51.3-0388',
      goals: [{ text: 'Attend school daily' }],
      helpType: 'sgb8_31',
      name: 'Familie Nowak',
      welfareOfficeId: welfareOffice.id,
      ...fields,
    });
  }
  const caseFile = await createCase();

  /** Plans a visit of `worker`. By default it has started by any time today. */
  function planAppointment({ minutes = 60, start = getBerlinTime().startOf('day') } = {}) {
    return admin.callApi(`PUT /appointments/${randomUUID()}`, {
      caseId: caseFile.id,
      end: start.plus({ minutes }).toISO(),
      place: 'At home',
      start: start.toISO(),
      workerId: worker.userId,
    });
  }

  /** Writes an entry as the admin. */
  function createEntry(fields = {}, entryId = randomUUID()) {
    return admin.callApi(`PUT /entries/${entryId}`, {
      caseId: caseFile.id,
      confidential: false,
      date: getBerlinTime().toISODate(),
      durationMinutes: 60,
      startTime: '00:00',
      text: 'Sorted the letters together.',
      version: 0,
      ...fields,
    });
  }

  return {
    admin,
    caseFile,
    createCase,
    createEntry,
    manager,
    otherWorker,
    planAppointment,
    welfareOffice,
    worker,
  };
}
