import { CaseDetailScreen } from '@/screens/CaseDetail';
import { CaseEditorScreen } from '@/screens/CaseEditor';

import type { ScreenRegistry } from '../types';

export type CaseRoutes = {
  /** savedEntryId is set when the entry editor leads here. */
  CaseDetail: { caseId: string; savedEntryId?: string };
  CaseEditor: { caseId?: string };
};

export const caseScreens: ScreenRegistry<CaseRoutes> = {
  CaseDetail: { component: CaseDetailScreen },
  CaseEditor: { component: CaseEditorScreen },
};
