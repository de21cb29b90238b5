import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Card, Column, Typography } from '@/components/atoms';
import { CardList, CommandRow, Notice, StackHeader } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { hasInvoiceDetails } from '@/domain/organisation';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { WorkingTimeSettings } from './WorkingTimeSettings';

export function OrganisationSettingsScreen({
  navigation,
}: ScreenProps<'OrganisationSettings'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrganisation();
  const refresh = useRefresh();
  const isConnected = useIsConnected();
  const hasSites = useWorkingSet().sites.length > 0;
  const organisation = query.data;
  const header = <StackHeader title={t('organisation.title')} />;

  if (!organisation) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} skeletonHeights={[76, 210, 76, 76]} />
      </ScrollScreen>
    );
  }

  const isComplete = hasInvoiceDetails(organisation);
  return (
    <ScrollScreen header={header} refresh={refresh}>
      <Card background="hero">
        <Column gap={2}>
          <Typography color="onHero" variant="heading">
            {organisation.name}
          </Typography>
          {organisation.address ? (
            <Typography color="heroCaption" variant="caption">
              {organisation.address}
            </Typography>
          ) : null}
        </Column>
      </Card>
      {!isConnected && <Notice icon={CloudOff} message={t('team.offline')} />}
      <CardList>
        <CommandRow
          icon={FileText}
          onPress={() => navigation.navigate('ProviderDetails')}
          subtitle={t(
            isComplete ? 'organisation.provider.summary' : 'organisation.provider.incomplete',
          )}
          title={t('organisation.provider.title')}
          tone={isComplete ? 'primary' : 'warning'}
        />
        <CommandRow
          icon={Landmark}
          onPress={() => navigation.navigate('WelfareOffices')}
          subtitle={t('organisation.offices.summary')}
          title={t('organisation.offices.title')}
        />
        <CommandRow
          icon={MapPin}
          onPress={() => navigation.navigate('Sites')}
          subtitle={t(hasSites ? 'organisation.sites.summary' : 'organisation.sites.emptyTitle')}
          title={t('organisation.sites.title')}
          tone={hasSites ? 'primary' : 'warning'}
        />
      </CardList>
      <WorkingTimeSettings organisation={organisation} />
    </ScrollScreen>
  );
}
