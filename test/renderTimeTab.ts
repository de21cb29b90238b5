import type { WorkSession } from '@/domain/workSessions';

import { openTab, pressButton } from './actions';
import { addClockRoutes, SITE_TOKEN } from './fakeApi/clockRoutes';
import { renderApp, runAndSettle } from './renderApp';

type Options = Parameters<typeof renderApp>[0] & { sessions?: WorkSession[] };

/** Renders the app with one site and opens the Time tab. */
export async function renderTimeTab({ prepare, sessions = [], ...options }: Options = {}) {
  let clockServer: ReturnType<typeof addClockRoutes>;
  const app = await renderApp({
    ...options,
    prepare(environment) {
      clockServer = addClockRoutes(environment.api, sessions);
      prepare?.(environment);
    },
  });
  await openTab(app.user, 'Time');

  /** The camera reports the code in two consecutive frames. */
  async function scanSiteCode(code = SITE_TOKEN) {
    await pressButton(app.user, 'Scan site QR');
    await runAndSettle(() => {
      app.phone.scanCode(code);
      app.phone.scanCode(code);
    });
  }

  /** Leaves the app and returns to it at instant. */
  async function resumeAppAt(instant: string) {
    await runAndSettle(() => app.phone.setAppStatus('background'));
    jest.setSystemTime(new Date(instant));
    await runAndSettle(() => app.phone.setAppStatus('active'));
  }

  return { ...app, clockServer, resumeAppAt, scanSiteCode };
}
