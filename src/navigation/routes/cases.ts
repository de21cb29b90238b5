import { AccessLogScreen } from '@/screens/AccessLog';
import { ArchiveScreen } from '@/screens/Archive';
import { CaseDetailScreen } from '@/screens/CaseDetail';
import { CaseEditorScreen } from '@/screens/CaseEditor';
import { GoalDetailScreen } from '@/screens/GoalDetail';

import type { ScreenRegistry } from '../types';

export type CaseRoutes = {
  AccessLog: { caseId: string };
  Archive: { searchText?: string };
  /** The entry editor leads here with savedEntryId and no segment, so the entries show. */
  CaseDetail: {
    caseId: string;
    savedEntryId?: string;
    segment?: 'attachments' | 'entries' | 'goals';
  };
  CaseEditor: { caseId?: string };
  GoalDetail: { caseId: string; goalId: string };
};

export const caseScreens: ScreenRegistry<CaseRoutes> = {
  AccessLog: { component: AccessLogScreen },
  Archive: { component: ArchiveScreen },
  CaseDetail: { component: CaseDetailScreen },
  CaseEditor: { component: CaseEditorScreen },
  GoalDetail: { component: GoalDetailScreen },
};
