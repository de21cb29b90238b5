import type { Member } from '@/domain/types';

import { openTab, pressButton } from './actions';
import { ADMIN } from './factories';
import { addManagementRoutes, type ManagementData } from './fakeApi/managementRoutes';
import { renderApp } from './renderApp';

type TeamOptions = ManagementData & { signedInAs?: Member };

export async function renderTeam({ signedInAs = ADMIN, ...data }: TeamOptions = {}) {
  const app = await renderApp({ prepare: ({ api }) => addManagementRoutes(api, data), signedInAs });
  await openTab(app.user, 'Team');
  return app;
}

export async function renderSettings(options?: TeamOptions) {
  const app = await renderTeam(options);
  await pressButton(app.user, 'Organisation settings');
  return app;
}
