import { ConflictScreen } from '@/screens/Conflict';
import { OutboxScreen } from '@/screens/Outbox';

import type { ScreenRegistry } from '../types';

export type SyncRoutes = {
  Conflict: { entryId: string };
  Outbox: undefined;
};

export const syncScreens: ScreenRegistry<SyncRoutes> = {
  Conflict: { component: ConflictScreen },
  Outbox: { component: OutboxScreen },
};
