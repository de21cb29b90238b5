import { openTab, pressButton, type User } from './actions';
import { addCaseRoutes } from './fakeApi/caseRoutes';
import { renderApp } from './renderApp';

type Options = Parameters<typeof renderApp>[0];

export async function renderCases(options: Options = {}) {
  const app = await renderApp({ prepare: addCaseRoutes, ...options });
  await openTab(app.user, 'Cases');
  return app;
}

export async function renderCaseDetail(options: Options = {}) {
  const app = await renderCases(options);
  await pressButton(app.user, /Familie Nowak/);
  return app;
}

export async function chooseCaseAction(user: User, name: string) {
  await pressButton(user, 'More actions');
  await pressButton(user, name);
}
