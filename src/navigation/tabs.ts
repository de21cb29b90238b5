import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { CasesScreen } from '@/screens/Cases';
import { TodayScreen } from '@/screens/Today';

import type { TabName } from './types';

export type TabDefinition = {
  component: ComponentType;
  icon: LucideIcon;
  managersOnly?: boolean;
  name: TabName;
};

export const TABS: TabDefinition[] = [
  { component: TodayScreen, icon: CalendarCheck, name: 'Today' },
  { component: CasesScreen, icon: FolderOpen, name: 'Cases' },
];
