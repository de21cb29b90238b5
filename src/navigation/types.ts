import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CaseRoutes } from './routes/cases';
import type { DocumentationRoutes } from './routes/documentation';

export type TabName = 'Billing' | 'Cases' | 'Team' | 'Time' | 'Today';
export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = CaseRoutes &
  DocumentationRoutes & { Profile: undefined; Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
