import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { Device } from '@/device/types';

import { DeviceContext, useDevice } from '@/context/device';
import { ColorSchemeContext } from '@/context/theme';
import { SessionControllerContext } from '@/hooks/session/useSession';
import { i18n, resolveLanguage } from '@/i18n';
import { SessionGate } from '@/navigation/SessionGate';
import { SessionController } from '@/session/sessionController';
import { createAppStore, useStoreSelector } from '@/store';
import { loadPreferences, preferencesActions } from '@/store/preferences';

type Props = { apiOrigin: string; device: Device };

function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLanguageCodes } = useDevice();
  const { language, theme } = useStoreSelector((state) => state.preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useLayoutEffect(() => {
    void i18n.changeLanguage(
      language === 'system' ? resolveLanguage(getLanguageCodes()) : language,
    );
  }, [getLanguageCodes, language]);

  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
}

export function App({ apiOrigin, device }: Props): ReactNode {
  const [store] = useState(createAppStore);
  const [controller] = useState(() => new SessionController(apiOrigin, device, store));

  useEffect(() => {
    async function startApp(): Promise<void> {
      store.dispatch(preferencesActions.setPreferences(await loadPreferences(device.plainStorage)));
      await controller.restoreSession();
    }
    void startApp();
    return controller.subscribeToDevice();
  }, [controller, device, store]);

  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <SessionControllerContext value={controller}>
          <SafeAreaProvider>
            <PreferencesProvider>
              <SessionGate />
            </PreferencesProvider>
          </SafeAreaProvider>
        </SessionControllerContext>
      </StoreProvider>
    </DeviceContext>
  );
}
