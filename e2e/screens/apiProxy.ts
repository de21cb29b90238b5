import type { Route } from '@playwright/test';

import { LONG_NAMES } from './settings';

type Mode = 'error' | 'forward' | 'loading' | 'no-access';

const FAILURE_RESPONSES = {
  error: { json: { code: 'unavailable' }, status: 503 },
  'no-access': { json: { code: 'no_access' }, status: 403 },
};

/** Sits between the app and the demo server, and delays, fails or rewrites responses. */
export class ApiProxy {
  activeRequestCount = 0;
  /** Response fields with these names become an empty list or zero. */
  emptyFields: string[] = [];
  /** Lets the mode apply to the snapshot too, which is otherwise always forwarded. */
  interceptsSnapshot = false;
  /** Each function rewrites the response fields with its name. */
  rewriters: Record<string, (value: never) => unknown> = {};
  private heldRoutes: Route[] = [];
  private mode: Mode = 'forward';
  private readonly replacements: Record<string, string>;

  constructor(hasLongNames: boolean) {
    this.replacements = hasLongNames ? LONG_NAMES : {};
  }

  async handleRoute(route: Route) {
    const url = route.request().url();
    if (url.includes('/dev/')) {
      return route.fallback();
    }
    const isExempt = url.endsWith('/sync/snapshot') && !this.interceptsSnapshot;
    if (this.mode === 'forward' || isExempt) {
      return this.forwardRequest(route);
    }
    if (this.mode === 'loading') {
      this.heldRoutes.push(route);
      return;
    }
    return route.fulfill(FAILURE_RESPONSES[this.mode]);
  }

  /** Also answers, in the new mode, the requests that `loading` has held. */
  async setMode(mode: Mode) {
    this.mode = mode;
    await Promise.all(this.heldRoutes.splice(0).map((route) => this.handleRoute(route)));
  }

  private rewriteField(name: string, value: unknown) {
    if (this.emptyFields.includes(name)) {
      return Array.isArray(value) ? [] : 0;
    }
    if (Object.hasOwn(this.rewriters, name)) {
      return this.rewriters[name](value as never);
    }
    return typeof value === 'string' ? (this.replacements[value] ?? value) : value;
  }

  private async forwardRequest(route: Route) {
    this.activeRequestCount += 1;
    try {
      // A 304 has no body to rewrite.
      const headers = { ...route.request().headers(), 'if-none-match': '' };
      const response = await route.fetch({ headers, maxRetries: 1 });
      const body = response.headers()['content-type']?.includes('json') && (await response.text());
      const json = body
        ? JSON.parse(body, (name, value) => this.rewriteField(name, value))
        : undefined;
      await route.fulfill({ json, response });
    } finally {
      this.activeRequestCount -= 1;
    }
  }
}
