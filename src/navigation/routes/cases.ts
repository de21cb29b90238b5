import { CaseDetailScreen } from '@/screens/CaseDetail';

import type { ScreenRegistry } from '../types';

export type CaseRoutes = {
  /** savedEntryId is set when the entry editor leads here. */
  CaseDetail: { caseId: string; savedEntryId?: string };
};

export const caseScreens: ScreenRegistry<CaseRoutes> = {
  CaseDetail: { component: CaseDetailScreen },
};
