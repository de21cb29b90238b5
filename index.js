// Must be the first import: it installs crypto.getRandomValues, which Hermes lacks.
import './src/device/native/polyfills';

import { createElement } from 'react';
import { AppRegistry, TurboModuleRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { resolveApiOrigin } from './src/config';
import { nativeDevice } from './src/device/native';

const apiOrigin = resolveApiOrigin({
  bundleUrl: TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL,
  configuredOrigin: process.env.FALLNAH_API_ORIGIN,
  isDevelopment: __DEV__,
});

function NativeApp() {
  return createElement(App, { apiOrigin, device: nativeDevice });
}

AppRegistry.registerComponent(appName, () => NativeApp);
