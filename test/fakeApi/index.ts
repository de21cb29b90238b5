import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Socket, SocketListeners } from '@/device/types';
import type { CaseFile, Credentials, Entry, Member } from '@/domain/types';

import { CASE_ID, MANAGER, ORGANISATION } from '../factories';
import { createDatabase, type FakeDatabase, type SeedData } from './database';
import { entryRoutes, writeVersion } from './entryRoutes';
import { FakeLiveServer } from './liveServer';
import { Refusal, type RouteHandler } from './request';
import { syncRoutes } from './syncRoutes';

/** A status code, or: the request is lost, the response is lost, a Wi-Fi login page answers. */
type Fault = 'captivePortal' | 'lostResponse' | 'timeout' | number;

/** An in-memory API that holds versions like the server and injects faults. */
export class FakeApi {
  readonly database: FakeDatabase;
  readonly live = new FakeLiveServer((token) => this.findActiveUser(token) !== undefined);
  /** Every request that left the phone, as `METHOD /path`. */
  readonly requestLines: string[] = [];

  private readonly faults: { fault: Fault; requestLinePrefix: string }[] = [];
  private issuedTokenCount = 0;
  private readonly routes: Record<string, RouteHandler> = {
    ...entryRoutes,
    ...syncRoutes,
    'DELETE /auth/session': () => null,
  };
  private readonly userIdsByCode = new Map<string, string>();
  private readonly userIdsByToken = new Map<string, string>();

  constructor(seedData: SeedData = {}) {
    this.database = createDatabase(seedData);
  }

  clearFaults() {
    this.faults.length = 0;
  }

  createCredentials(user: Member): Credentials {
    this.issuedTokenCount += 1;
    const token = `token-${this.issuedTokenCount}`;
    this.userIdsByToken.set(token, user.id);
    return {
      organisation: ORGANISATION,
      storageKey: user.id.padEnd(32, '0'),
      storageKeyId: 'key',
      token,
      user: { ...user, orgId: ORGANISATION.id },
    };
  }

  createSignInCode(user: Member) {
    const code = `CODE-${user.id}`;
    this.userIdsByCode.set(code, user.id);
    return code;
  }

  editCase(changes: Partial<CaseFile>, caseId = CASE_ID) {
    this.database.cases.set(caseId, { ...this.database.cases.get(caseId), ...changes });
  }

  /** Writes the next version of an entry, as a manager on another phone would. */
  editEntry(entryId: string, changes: Partial<Entry>) {
    const { database } = this;
    const entry = database.entries.get(entryId);
    return writeVersion({ database, user: MANAGER }, { ...entry, ...changes }, entry.version);
  }

  /** Applies fault to the next request whose `METHOD /path` starts with requestLinePrefix. */
  failNextRequest(requestLinePrefix: string, fault: Fault) {
    this.faults.push({ fault, requestLinePrefix });
  }

  handleRequest: AxiosAdapter = async (config) => {
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    this.requestLines.push(requestLine);
    const faultIndex = this.faults.findIndex(({ requestLinePrefix }) =>
      requestLine.startsWith(requestLinePrefix),
    );
    const fault = faultIndex === -1 ? undefined : this.faults.splice(faultIndex, 1)[0].fault;
    if (fault === 'timeout') {
      throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    }
    if (fault === 'captivePortal') {
      return {
        config,
        data: '<html></html>',
        headers: { 'content-type': 'text/html' },
        status: 200,
        statusText: '',
      };
    }
    const { body, status } =
      typeof fault === 'number'
        ? new Refusal(fault, fault === 403 ? 'no_access' : 'unavailable')
        : await this.runRoute(requestLine, config);
    if (fault === 'lostResponse') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const response = {
      config,
      data: config.responseType ? body : JSON.stringify(body),
      headers: {},
      status,
      statusText: '',
    };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  openSocket = (_url: string, listeners: SocketListeners): Socket =>
    this.live.openSocket(listeners);

  revokeSessions() {
    this.userIdsByToken.clear();
  }

  /** Adds or replaces a route such as `GET /billing/{month}`. The handler may throw a Refusal. */
  setRoute(route: string, handler: RouteHandler) {
    this.routes[route] = handler;
  }

  setRoutes(routes: Record<string, RouteHandler>) {
    Object.assign(this.routes, routes);
  }

  private dispatchRequest(
    requestLine: string,
    { data, headers, params = {} }: InternalAxiosRequestConfig,
  ) {
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    if (requestLine === 'POST /auth/exchange') {
      return this.exchangeCode(body.code);
    }
    const user = this.findActiveUser(String(headers.Authorization).replace('Bearer ', ''));
    if (!user) {
      throw new Refusal(401, 'unauthenticated');
    }
    for (const [route, handler] of Object.entries(this.routes)) {
      const match = new RegExp(`^${route.replaceAll(/\{\w+\}/g, '([^/]+)')}$`).exec(requestLine);
      if (match) {
        return handler({
          body,
          database: this.database,
          pathIds: match.slice(1),
          query: params,
          user,
        });
      }
    }
    throw new Refusal(404, 'not_found');
  }

  private exchangeCode(code: string) {
    const user = this.database.members.get(this.userIdsByCode.get(code));
    if (!user) {
      throw new Refusal(400, 'invalid_code');
    }
    this.userIdsByCode.delete(code);
    return this.createCredentials(user);
  }

  private findActiveUser(token: string) {
    const user = this.database.members.get(this.userIdsByToken.get(token));
    return user?.active ? user : undefined;
  }

  private async runRoute(requestLine: string, config: InternalAxiosRequestConfig) {
    try {
      return { body: await this.dispatchRequest(requestLine, config), status: 200 };
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      throw error;
    }
  }
}
