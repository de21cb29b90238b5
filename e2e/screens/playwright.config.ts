import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { CAPTURE_TIME, PROJECT_DIRECTORY } from './settings';

const [apiServer, previewServer] = [baseConfig.webServer].flat();

const SERVER_SCRIPT = [
  'import runpy, time_machine',
  `time_machine.travel(${Date.parse(CAPTURE_TIME) / 1000}).start()`,
  "runpy.run_module('dev', run_name='__main__')",
].join('; ');

export default defineConfig({
  ...baseConfig,
  outputDir: '../../build/screenshot-failures',
  projects: [
    { name: 'setup', testMatch: '*.setup.ts' },
    { dependencies: ['setup'], name: 'screens', testMatch: '*.capture.ts' },
  ],
  testDir: '.',
  webServer: [
    {
      ...apiServer,
      command: `poetry -C server run python -c "${SERVER_SCRIPT}" --temporary`,
      cwd: PROJECT_DIRECTORY,
    },
    { ...previewServer, cwd: PROJECT_DIRECTORY },
  ],
  workers: '75%',
});
