import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { BillingRoutes } from './routes/billing';
import type { CaseRoutes } from './routes/cases';
import type { DocumentationRoutes } from './routes/documentation';
import type { FileRoutes } from './routes/files';
import type { SyncRoutes } from './routes/sync';
import type { TeamRoutes } from './routes/team';
import type { TimeRoutes } from './routes/time';

export type TabName = 'Billing' | 'Cases' | 'Team' | 'Time' | 'Today';
export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = BillingRoutes &
  FileRoutes &
  SyncRoutes &
  TeamRoutes &
  TimeRoutes &
  CaseRoutes &
  DocumentationRoutes & { Profile: undefined; Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
