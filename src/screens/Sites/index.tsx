import type { ReactNode } from 'react';

import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { CardSegment, CommandRow, StackHeader, StatePanel } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { useSites } from '@/hooks/organisation/useSites';
import { useRefresh } from '@/hooks/sync/useRefresh';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactNode {
  const { t } = useTranslation();
  const query = useSites();
  const refresh = useRefresh();
  const sites = query.data ?? [];
  const addAction = {
    label: t('organisation.sites.add'),
    onPress: () => navigation.navigate('SiteEditor', {}),
  };

  return (
    <ListScreen
      data={sites}
      emptyState={
        query.data ? (
          <StatePanel
            action={{ ...addAction, icon: Plus }}
            icon={MapPin}
            message={t('organisation.sites.emptyHint')}
            title={t('organisation.sites.emptyTitle')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      floatingAction={sites.length > 0 ? addAction : undefined}
      header={<StackHeader title={t('organisation.sites.title')} />}
      keyExtractor={({ id }) => id}
      refresh={refresh}
      renderItem={({ index, item: { id, name, radiusM } }) => (
        <CardSegment index={index} rowCount={sites.length}>
          <CommandRow
            icon={MapPin}
            onPress={() => navigation.navigate('SiteDetail', { siteId: id })}
            subtitle={t('organisation.sites.radiusValue', { radiusM })}
            title={name}
          />
        </CardSegment>
      )}
    />
  );
}
