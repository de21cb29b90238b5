import { type ReactNode, useDeferredValue } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { darkColors } from '@/assets/theme';
import { OverlayHost } from '@/components/organisms';
import { useAppStatus, useDevice } from '@/context/device';
import { ColorSchemeContext, useTheme } from '@/context/theme';
import { useSessionController } from '@/hooks/session/useSession';
import { EnableUnlockScreen } from '@/screens/EnableUnlock';
import { SignInScreen } from '@/screens/SignIn';
import { UnlockScreen } from '@/screens/Unlock';
import { useStoreSelector } from '@/store';

import { SignedInApp } from './SignedInApp';
import { useCaseLink } from './useCaseLink';

function AppSwitcherCover(): ReactNode {
  const { BlurCover } = useDevice();
  if (useAppStatus() === 'active') {
    return null;
  }
  // The cover is opaque, because the blur may not be rendered when the system takes its snapshot.
  return (
    <View style={styles.cover} testID="app-switcher-cover">
      <BlurCover />
    </View>
  );
}

/** Keeps the signed-in app mounted but hidden while locked, so unlocking returns to the same screen. */
export function SessionGate(): ReactNode {
  const { scheme } = useTheme();
  const status = useStoreSelector((state) => state.session.status);
  const { userSession } = useSessionController();
  const caseLink = useCaseLink();
  const isUnlocked = status === 'unlocked';
  // After a cold start, the navigator mounts in the background while the unlock prompt is open.
  const isNavigatorPreloaded = useDeferredValue(status) === 'locked' && status === 'locked';

  return (
    <>
      <StatusBar barStyle={isUnlocked && scheme === 'light' ? 'dark-content' : 'light-content'} />
      <View
        aria-hidden={!isUnlocked}
        collapsable={false}
        style={[styles.app, !isUnlocked && styles.hidden]}
      >
        {(userSession !== undefined || isNavigatorPreloaded) && (
          <SignedInApp caseLink={caseLink} userSession={userSession} />
        )}
      </View>
      {isUnlocked ? (
        <AppSwitcherCover />
      ) : (
        <View style={styles.cover}>
          <ColorSchemeContext value="dark">
            <OverlayHost key={status}>
              {status === 'signedOut' && <SignInScreen />}
              {status === 'enrolling' && <EnableUnlockScreen />}
              {status === 'locked' && <UnlockScreen />}
            </OverlayHost>
          </ColorSchemeContext>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  cover: { backgroundColor: darkColors.background, inset: 0, position: 'absolute' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
