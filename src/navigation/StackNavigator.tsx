import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo, type ReactNode, useEffect } from 'react';

import { OverlayHost, Toasts } from '@/components/organisms';
import { useTheme } from '@/context/theme';
import { ProfileScreen } from '@/screens/Profile';
import { useStoreSelector } from '@/store';

import type { ScreenRegistry, StackRoutes } from './types';
import type { CaseLink } from './useCaseLink';

import { billingScreens } from './routes/billing';
import { caseScreens } from './routes/cases';
import { documentationScreens } from './routes/documentation';
import { fileScreens } from './routes/files';
import { syncScreens } from './routes/sync';
import { teamScreens } from './routes/team';
import { timeScreens } from './routes/time';
import { renderScreenLayout } from './ScreenDataProvider';
import { TabNavigator } from './TabNavigator';

const SCREENS: ScreenRegistry<Omit<StackRoutes, 'Tabs'>> = {
  ...billingScreens,
  ...fileScreens,
  ...syncScreens,
  ...teamScreens,
  ...timeScreens,
  ...caseScreens,
  ...documentationScreens,
  Profile: { component: ProfileScreen },
};

const NativeStack = createNativeStackNavigator();

/** A separate component, so that a change of the session status does not render the navigator. */
function CaseLinkHandler({
  caseId,
  clearLink,
  navigationRef,
}: CaseLink & { navigationRef: NavigationContainerRef<StackRoutes> }): ReactNode {
  const isUnlocked = useStoreSelector((state) => state.session.status === 'unlocked');

  useEffect(() => {
    if (caseId && isUnlocked) {
      navigationRef.dispatch(StackActions.push('CaseDetail', { caseId }));
      clearLink();
    }
  }, [caseId, clearLink, isUnlocked, navigationRef]);

  return null;
}

/** Memoised, so that a change of the working set does not render the navigator. */
export const StackNavigator = memo(function StackNavigator({
  caseLink,
}: {
  caseLink: CaseLink;
}): ReactNode {
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.background },
        dark: scheme === 'dark',
      }}
    >
      <OverlayHost>
        <NativeStack.Navigator screenOptions={{ headerShown: false }}>
          <NativeStack.Screen component={TabNavigator} name="Tabs" />
          {Object.entries(SCREENS).map(([name, { component, options }]) => (
            <NativeStack.Screen
              component={component as ComponentType}
              key={name}
              layout={renderScreenLayout}
              name={name}
              options={options}
            />
          ))}
        </NativeStack.Navigator>
      </OverlayHost>
      <Toasts />
      <CaseLinkHandler {...caseLink} navigationRef={navigationRef} />
    </NavigationContainer>
  );
});
