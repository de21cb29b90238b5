import { expect, type Page, type Route } from '@playwright/test';
import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { PREVIEW_PORT } from './environment';
import { getDatabaseUrl } from './provider';

const PROXY_URL_PART = `:${PREVIEW_PORT}/api`;
const START_TIMEOUT_MS = 60_000;

/** Another API process on the test database, which a test may kill and start again. */
export class SecondServer {
  private childProcess: ChildProcess | undefined;
  private readonly jwtSecret = randomBytes(32).toString('hex');
  private readonly mediaDirectory: string;
  private readonly port: number;

  constructor(port: number, mediaDirectory: string) {
    this.port = port;
    this.mediaDirectory = mediaDirectory;
  }

  /** Sends the API requests and the WebSocket of page to this server. */
  async connectPage(page: Page) {
    await page.route('**/api/**', (route) =>
      this.forwardRequest(route).then(
        (response) => route.fulfill({ response }),
        () => route.abort('connectionrefused'),
      ),
    );
    await page.addInitScript(
      ([proxyUrlPart, serverUrlPart]) => {
        globalThis.WebSocket = class extends WebSocket {
          constructor(url: string) {
            super(url.replace(proxyUrlPart, serverUrlPart));
          }
        };
      },
      [PROXY_URL_PART, `:${this.port}`],
    );
    await page.reload();
  }

  forwardRequest(route: Route) {
    return route.fetch({ url: route.request().url().replace(PROXY_URL_PART, `:${this.port}`) });
  }

  async killProcess() {
    if (this.childProcess?.kill('SIGKILL')) {
      await once(this.childProcess, 'exit');
    }
  }

  async startProcess() {
    this.childProcess = spawn(
      'server/.venv/bin/python',
      [
        '-m',
        'uvicorn',
        '--factory',
        'fallnah.main:create_app',
        `--port=${this.port}`,
        '--log-level=warning',
      ],
      {
        env: {
          ...process.env,
          DATABASE_URL: await getDatabaseUrl(),
          JWT_SECRET: this.jwtSecret,
          MEDIA_DIRECTORY: this.mediaDirectory,
        },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    await expect(() => fetch(`http://127.0.0.1:${this.port}/health`)).toPass({
      timeout: START_TIMEOUT_MS,
    });
  }
}
