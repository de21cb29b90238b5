import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';

import { BillingScreen } from '@/screens/Billing';
import { CasesScreen } from '@/screens/Cases';
import { TeamScreen } from '@/screens/Team';
import { TimeScreen } from '@/screens/Time';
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
  { component: TimeScreen, icon: Clock, name: 'Time' },
  { component: TeamScreen, icon: UsersRound, managersOnly: true, name: 'Team' },
  { component: BillingScreen, icon: ReceiptText, managersOnly: true, name: 'Billing' },
];
