import { setUpTests } from 'react-native-reanimated';

import { setOrganisationTimezone } from '@/domain/calendar';
import { i18n } from '@/i18n';

import { NOW, ORGANISATION } from './factories';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  setOrganisationTimezone(ORGANISATION.timezone);
  await i18n.changeLanguage('en');
});
