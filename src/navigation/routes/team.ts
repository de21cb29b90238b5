import { OrganisationSettingsScreen } from '@/screens/OrganisationSettings';
import { ProviderDetailsScreen } from '@/screens/ProviderDetails';
import { SitesScreen } from '@/screens/Sites';
import { WelfareOfficesScreen } from '@/screens/WelfareOffices';

import type { ScreenRegistry } from '../types';

export type TeamRoutes = {
  OrganisationSettings: undefined;
  ProviderDetails: undefined;
  Sites: undefined;
  WelfareOffices: undefined;
};

export const teamScreens: ScreenRegistry<TeamRoutes> = {
  OrganisationSettings: { component: OrganisationSettingsScreen },
  ProviderDetails: { component: ProviderDetailsScreen },
  Sites: { component: SitesScreen },
  WelfareOffices: { component: WelfareOfficesScreen },
};
