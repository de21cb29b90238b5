import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { setOrganisationTimezone } from '@/domain/calendar';
import { i18n } from '@/i18n';

import { NOW, ORGANISATION } from './factories';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// The Jest preset reports a fontScale of 2, which would select the large-text layouts.
Dimensions.set({ window: { fontScale: 1, height: 844, scale: 3, width: 390 } });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  setOrganisationTimezone(ORGANISATION.timezone);
  await i18n.changeLanguage('en');
});
