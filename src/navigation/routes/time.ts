import { AbsencesScreen } from '@/screens/Absences';
import { MyHoursScreen } from '@/screens/MyHours';
import { TimeAccountScreen } from '@/screens/TimeAccount';

import type { ScreenRegistry } from '../types';

export type TimeRoutes = {
  Absences: { userId?: string };
  MyHours: { userId?: string };
  TimeAccount: { userId?: string };
};

export const timeScreens: ScreenRegistry<TimeRoutes> = {
  Absences: { component: AbsencesScreen },
  MyHours: { component: MyHoursScreen },
  TimeAccount: { component: TimeAccountScreen },
};
