import { test as baseTest, expect, type Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CapturePhone } from './capturePhone';
import { SCENARIOS } from './scenarios';
import { runStep, runSteps, type Scenario } from './scenarios/scenario';
import { CAPTURE_TIME, PROJECT_DIRECTORY, VARIANTS } from './settings';

// Loading the bundle takes longer than a capture, so the tests of a worker share one page.
const test = baseTest.extend<object, { sharedPage: Page }>({
  async page({ sharedPage }, use) {
    await use(sharedPage);
    await sharedPage.unrouteAll({ behavior: 'ignoreErrors' });
  },
  sharedPage: [
    async ({ browser }, use, { project }) => {
      const context = await browser.newContext({
        baseURL: project.use.baseURL,
        reducedMotion: 'reduce',
      });
      await context.clock.setSystemTime(CAPTURE_TIME);
      // The scanner's stand-in would list the demo codes.
      await context.route('**/api/dev/*', (route) => route.fulfill({ json: [] }));
      // Live updates would refetch a screen while it is being captured.
      await context.routeWebSocket('**/sync/live', () => undefined);
      const page = await context.newPage();
      await page.goto('/');
      await use(page);
      await context.close();
    },
    { scope: 'worker' },
  ],
});

/** These screens are shown outside the navigator, so they have no route. */
const GATE_SCREENS = new Set(['EnableUnlock', 'SignIn', 'Unlock']);

function getRouteName({ name }: Scenario) {
  return name.split('-', 1)[0];
}

function listRegisteredScreens() {
  const directory = path.join(PROJECT_DIRECTORY, 'src/navigation');
  const source = readdirSync(directory, { encoding: 'utf8', recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
  const matches = source.matchAll(/'@\/screens\/(\w+)'|(\w+): \{\s+component: \w+Screen/g);
  return [...matches].map(([, directoryName, routeName]) => directoryName ?? routeName);
}

async function openScreen(phone: CapturePhone, scenario: Scenario) {
  await phone.startApp(scenario.role);
  await runSteps(phone, scenario.steps);
  if (!GATE_SCREENS.has(getRouteName(scenario))) {
    // React Navigation writes the focused route's name to the document title.
    await expect(phone.page).toHaveTitle(getRouteName(scenario));
  }
}

/** Reconnecting refetches the screen, which then receives the emptied responses. */
async function captureDataStates(phone: CapturePhone, { empty, hasOfflineState, name }: Scenario) {
  await phone.setState({ network: 'offline' });
  if (hasOfflineState) {
    await phone.saveCapture(`${name}.offline`);
  }
  if (empty) {
    phone.api.emptyFields = empty.fields;
    await phone.setState({ network: 'online' });
    await phone.waitForText(empty.text);
    await phone.waitUntilLoaded();
    await phone.saveCapture(`${name}.empty`);
  }
}

async function captureRequestStates(phone: CapturePhone, { name, role, steps }: Scenario) {
  await phone.startApp(role);
  await runSteps(phone, steps.slice(0, -1));
  await phone.setState({ network: 'offline' });
  await runStep(phone, steps.at(-1));
  await phone.waitForText('common.offlineHint');
  await phone.saveCapture(`${name}.offline-uncached`);

  await phone.api.setMode('loading');
  await phone.setState({ network: 'online' });
  await phone.getSkeleton().first().waitFor();
  await phone.saveCapture(`${name}.loading`);

  await phone.api.setMode('error');
  await phone.waitForText('common.loadFailed');
  await phone.saveCapture(`${name}.error`);

  await phone.api.setMode('no-access');
  await runStep(phone, 'common.retry');
  await phone.waitForText('common.noAccessHint');
  await phone.saveCapture(`${name}.no-access`);
}

test('every screen has a scenario', () => {
  expect(new Set(SCENARIOS.map((scenario) => getRouteName(scenario)))).toEqual(
    new Set(listRegisteredScreens()),
  );
});

// The first sync precedes the navigator, so it has no route and no step leads to it.
for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test(`FirstSync: ${variantName}`, async ({ page }) => {
    const phone = new CapturePhone(page, variant);
    phone.api.interceptsSnapshot = true;
    await phone.api.setMode('loading');
    await phone.startApp('worker', 'common.appName');
    await phone.getSkeleton().waitFor();
    await phone.saveCapture(`FirstSync-loading.${variantName}`);

    await phone.api.setMode('error');
    await phone.waitForText('common.loadFailed');
    await phone.saveCapture(`FirstSync-error.${variantName}`);
  });
}

for (const scenario of SCENARIOS) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${scenario.name}: ${variantName}`, async ({ page }) => {
      const phone = new CapturePhone(page, variant);
      await openScreen(phone, scenario);
      await phone.saveCapture(`${scenario.name}.${variantName}`);
      if (variant === VARIANTS.filled) {
        await captureDataStates(phone, scenario);
      }
    });
  }

  if (scenario.hasRequestStates) {
    test(`${scenario.name}: request states`, ({ page }) =>
      captureRequestStates(new CapturePhone(page, VARIANTS.filled), scenario));
  }
}
