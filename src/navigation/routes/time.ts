import type { WorkSession } from '@/domain/workSessions';

import { AbsenceEditorScreen } from '@/screens/AbsenceEditor';
import { AbsencesScreen } from '@/screens/Absences';
import { MyHoursScreen } from '@/screens/MyHours';
import { TimeAccountScreen } from '@/screens/TimeAccount';
import { WorkSessionEditorScreen } from '@/screens/WorkSessionEditor';

import type { ScreenRegistry } from '../types';

/** An optional userId defaults to the signed-in user. */
export type TimeRoutes = {
  AbsenceEditor: { userId: string };
  Absences: { userId?: string };
  MyHours: { userId?: string };
  TimeAccount: { userId?: string };
  /** Corrects session, or adds one on date. */
  WorkSessionEditor: { date?: string; session?: WorkSession; userId?: string };
};

export const timeScreens: ScreenRegistry<TimeRoutes> = {
  AbsenceEditor: { component: AbsenceEditorScreen },
  Absences: { component: AbsencesScreen },
  MyHours: { component: MyHoursScreen },
  TimeAccount: { component: TimeAccountScreen },
  WorkSessionEditor: { component: WorkSessionEditorScreen },
};
