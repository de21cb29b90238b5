import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Typography } from '@/components/atoms';
import { CardList, CommandRow, Notice, StackHeader, StatePanel } from '@/components/molecules';
import { announceSuccess, QrCodeCard, QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { formatPosition } from '@/domain/coordinates';
import { useRemoveSite, useReplaceSiteToken, useSites } from '@/hooks/organisation/useSites';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function SiteDetailScreen({ navigation, route }: ScreenProps<'SiteDetail'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const query = useSites();
  const refresh = useRefresh();
  const isConnected = useIsConnected();
  const confirmAction = useConfirmedAction();
  const tokenReplacement = useReplaceSiteToken(siteId);
  const removal = useRemoveSite(siteId);
  const site = query.data?.find(({ id }) => id === siteId);

  if (!site) {
    return (
      <ScrollScreen header={<StackHeader title={t('organisation.sites.detailTitle')} />}>
        {query.data ? (
          <StatePanel
            icon={MapPinOff}
            message={t('organisation.sites.removedHint')}
            title={t('organisation.sites.removed')}
          />
        ) : (
          <QueryFallback query={query} skeletonHeights={[380, 210]} />
        )}
      </ScrollScreen>
    );
  }

  const { name, qrToken, radiusM } = site;

  function confirmTokenReplacement(): void {
    confirmAction(
      {
        confirmLabel: t('organisation.sites.replaceTokenConfirm'),
        isDestructive: true,
        message: t('organisation.sites.replaceTokenMessage'),
        title: t('organisation.sites.replaceTokenTitle'),
      },
      async () => {
        await tokenReplacement.mutateAsync();
        announceSuccess(t('organisation.sites.tokenReplaced'));
      },
    );
  }

  function confirmRemoval(): void {
    confirmAction(
      {
        confirmLabel: t('common.remove'),
        isDestructive: true,
        message: t('organisation.sites.removeMessage'),
        title: t('organisation.sites.removeTitle', { name }),
      },
      async () => {
        await removal.mutateAsync(undefined, { onSuccess: () => navigation.goBack() });
        announceSuccess(t('organisation.sites.removed'));
      },
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={name} />} refresh={refresh}>
      {!isConnected && <Notice icon={CloudOff} message={t('team.offline')} />}
      <QrCodeCard
        fileName={t('organisation.sites.fileName')}
        imageCaption={name}
        label={t('organisation.sites.qrLabel', { name })}
        shareLabel={t('organisation.sites.share')}
        value={qrToken}
      >
        <Typography centered color="muted" variant="caption">
          {t('organisation.sites.printHint')}
        </Typography>
      </QrCodeCard>
      <CardList>
        <CommandRow
          icon={MapPin}
          onPress={() => navigation.navigate('SiteEditor', { site })}
          subtitle={`${formatPosition(site)}\n${t('organisation.sites.radiusValue', { radiusM })}`}
          title={t('organisation.sites.edit')}
        />
        <CommandRow
          icon={RefreshCw}
          loading={tokenReplacement.isPending}
          onPress={confirmTokenReplacement}
          subtitle={t('organisation.sites.replaceTokenHint')}
          title={t('organisation.sites.replaceToken')}
        />
        <CommandRow
          icon={MapPinOff}
          loading={removal.isPending}
          onPress={confirmRemoval}
          title={t('organisation.sites.remove')}
          tone="danger"
        />
      </CardList>
    </ScrollScreen>
  );
}
