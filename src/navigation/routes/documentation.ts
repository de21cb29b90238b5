import type { EntrySource } from '@/hooks/entries/useInitialDraft';

import { CaseAppointmentsScreen } from '@/screens/CaseAppointments';
import { EntryDetailScreen } from '@/screens/EntryDetail';
import { EntryEditorScreen } from '@/screens/EntryEditor';

import type { ScreenRegistry } from '../types';

export type DocumentationRoutes = {
  CaseAppointments: { caseId: string };
  EntryDetail: { caseId: string; entryId: string };
  EntryEditor: EntrySource;
};

export const documentationScreens: ScreenRegistry<DocumentationRoutes> = {
  CaseAppointments: { component: CaseAppointmentsScreen },
  EntryDetail: { component: EntryDetailScreen },
  EntryEditor: { component: EntryEditorScreen },
};
