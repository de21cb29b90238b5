import type { Appointment } from '@/domain/types';
import type { EntrySource } from '@/hooks/entries/useInitialDraft';

import { AppointmentEditorScreen } from '@/screens/AppointmentEditor';
import { CaseAppointmentsScreen } from '@/screens/CaseAppointments';
import { EntryDetailScreen } from '@/screens/EntryDetail';
import { EntryEditorScreen } from '@/screens/EntryEditor';
import { OpenDocumentationScreen } from '@/screens/OpenDocumentation';

import type { ScreenRegistry } from '../types';

export type DocumentationRoutes = {
  /** Edits appointment, or plans a new one prefilled with the other parameters. */
  AppointmentEditor: {
    appointment?: Appointment;
    caseId?: string;
    date?: string;
    workerId?: string;
  };
  CaseAppointments: { caseId: string; period?: 'past' | 'upcoming' };
  EntryDetail: { caseId: string; entryId: string };
  EntryEditor: EntrySource;
  OpenDocumentation: undefined;
};

export const documentationScreens: ScreenRegistry<DocumentationRoutes> = {
  AppointmentEditor: { component: AppointmentEditorScreen },
  CaseAppointments: { component: CaseAppointmentsScreen },
  EntryDetail: { component: EntryDetailScreen },
  EntryEditor: { component: EntryEditorScreen },
  OpenDocumentation: { component: OpenDocumentationScreen },
};
