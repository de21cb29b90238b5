import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Clock } from '@/hooks/time/useClock';

import { Button, Card, Column, Row, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { sumWorkedMinutes } from '@/domain/workSessions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { type LocationClockIn, useLocationClockIn } from '@/hooks/time/useLocationClockIn';
import { formatHours } from '@/i18n/format';
import { formatDistance } from '@/i18n/timeFormat';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { SiteScanSheet } from './SiteScanSheet';

type Props = { clock: Clock };

function LocationNotice({ location }: { location: LocationClockIn }): ReactNode {
  const { t } = useTranslation();
  if (location.isDenied) {
    return (
      <Notice
        action={{ label: t('common.openSettings'), onPress: location.openSettings }}
        icon={MapPinOff}
        message={t('time.location.denied')}
      />
    );
  }
  if (location.isUnavailable) {
    return (
      <Notice
        action={{ label: t('common.retry'), onPress: () => void location.startClockIn() }}
        icon={MapPinOff}
        message={t('time.location.unavailable')}
        tone="warning"
      />
    );
  }
  if (!location.missedSite) {
    return null;
  }
  const { distanceM, site } = location.missedSite;
  const message = t('time.location.outside', {
    distance: formatDistance(distanceM),
    radius: formatDistance(site.radiusM),
    site: site.name,
  });
  return <Notice icon={MapPinOff} message={message} tone="warning" />;
}

export function ClockInCard({ clock: { daySessions, now } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager, sites } = useWorkingSet();
  const location = useLocationClockIn();
  const [isScanning, setIsScanning] = useState(false);
  const hasSites = sites.length > 0;

  function getHint(): string {
    if (!hasSites) {
      return t(isManager ? 'time.noSites.managerHint' : 'time.noSites.workerHint');
    }
    return daySessions.length > 0
      ? t('time.clock.workedToday', { hours: formatHours(sumWorkedMinutes(daySessions, now)) })
      : t('time.clock.clockInHint');
  }

  return (
    <>
      <Card background="hero">
        <Column gap={8}>
          <Typography color="heroCaption" variant="caption">
            {t('time.clock.title')}
          </Typography>
          <Typography color="onHero" maxFontSizeMultiplier={1.1} variant="title">
            {t('time.clock.notClockedIn')}
          </Typography>
          <Typography color="heroCaption" variant="caption">
            {getHint()}
          </Typography>
        </Column>
        {hasSites && (
          <Row wrap>
            {!location.isDenied && (
              <Button
                grow
                label={t('time.clock.locate')}
                loading={location.isLocating}
                onPress={() => void location.startClockIn()}
                variant="heroSoft"
              />
            )}
            <Button
              grow
              label={t('time.clock.scan')}
              onPress={() => setIsScanning(true)}
              variant="hero"
            />
          </Row>
        )}
        {!hasSites && isManager && (
          <Button
            icon={Plus}
            label={t('time.noSites.action')}
            onPress={() => navigation.navigate('Sites')}
            variant="hero"
          />
        )}
      </Card>
      {hasSites && <LocationNotice location={location} />}
      {isScanning && <SiteScanSheet onClose={() => setIsScanning(false)} />}
    </>
  );
}
