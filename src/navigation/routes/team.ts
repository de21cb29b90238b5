import type { Site } from '@/domain/sites';
import type { SignInCode } from '@/domain/team';

import { InviteScreen } from '@/screens/Invite';
import { MemberDetailScreen } from '@/screens/MemberDetail';
import { OrganisationSettingsScreen } from '@/screens/OrganisationSettings';
import { ProviderDetailsScreen } from '@/screens/ProviderDetails';
import { SignInCodeScreen } from '@/screens/SignInCode';
import { SiteDetailScreen } from '@/screens/SiteDetail';
import { SiteEditorScreen } from '@/screens/SiteEditor';
import { SitesScreen } from '@/screens/Sites';
import { WelfareOfficesScreen } from '@/screens/WelfareOffices';

import type { ScreenRegistry } from '../types';

export type TeamRoutes = {
  Invite: undefined;
  MemberDetail: { userId: string };
  OrganisationSettings: undefined;
  ProviderDetails: undefined;
  /** These parameters are the only copy of the code. Navigation state must not be persisted. */
  SignInCode: { displayName: string; signInCode: SignInCode };
  SiteDetail: { siteId: string };
  SiteEditor: { site?: Site };
  Sites: undefined;
  WelfareOffices: undefined;
};

export const teamScreens: ScreenRegistry<TeamRoutes> = {
  Invite: { component: InviteScreen },
  MemberDetail: { component: MemberDetailScreen },
  OrganisationSettings: { component: OrganisationSettingsScreen },
  ProviderDetails: { component: ProviderDetailsScreen },
  SignInCode: { component: SignInCodeScreen },
  SiteDetail: { component: SiteDetailScreen },
  SiteEditor: { component: SiteEditorScreen },
  Sites: { component: SitesScreen },
  WelfareOffices: { component: WelfareOfficesScreen },
};
