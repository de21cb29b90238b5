import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Button, Card, Column, IconButton, Row, Typography } from '@/components/atoms';
import {
  CardSegment,
  MonthSwitcher,
  Notice,
  SectionHeading,
  StatePanel,
  TabHeader,
} from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { getCurrentMonth } from '@/domain/calendar';
import { buildTeamRows } from '@/domain/team';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useTeam } from '@/hooks/team/useTeam';
import { formatHours } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { MemberRow } from './MemberRow';
import { UnattendedVisitList } from './UnattendedVisitList';

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sites, user } = useWorkingSet();
  const [month, setMonth] = useState(getCurrentMonth);
  const query = useTeam(month);
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const team = query.data;
  const rows = useMemo(() => (team ? buildTeamRows(team) : []), [team]);
  const maximumMinutes = Math.max(0, ...rows.map(({ member }) => member.minutes));

  function openInvite(): void {
    navigation.navigate('Invite');
  }

  return (
    <ListScreen
      data={rows}
      emptyState={<QueryFallback query={query} skeletonHeights={[84, 96, 96, 96]} />}
      header={
        <TabHeader
          title={t('common.tabs.Team')}
          trailing={
            <IconButton
              icon={Settings}
              label={t('team.settings')}
              onPress={() => navigation.navigate('OrganisationSettings')}
              variant="soft"
            />
          }
        />
      }
      keyExtractor={({ member }) => member.id}
      listFooter={
        rows.length === 1 && (
          <StatePanel
            action={{ icon: UserRoundPlus, label: t('team.inviteFirst'), onPress: openInvite }}
            icon={UsersRound}
            message={t('team.emptyHint')}
            title={t('team.emptyTitle')}
          />
        )
      }
      refresh={refresh}
      renderItem={({ item: { index, member, rowCount, status } }) => (
        <>
          {index === 0 && status !== 'active' && (
            <Column style={styles.sectionHeading}>
              <SectionHeading title={t(`team.sections.${status}`)} />
            </Column>
          )}
          <CardSegment index={index} rowCount={rowCount}>
            <MemberRow
              isCurrentUser={member.id === user.id}
              maximumMinutes={maximumMinutes}
              member={member}
              onPress={() => navigation.navigate('MemberDetail', { userId: member.id })}
            />
          </CardSegment>
        </>
      )}
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      {team && !isConnected && <Notice icon={CloudOff} message={t('team.offline')} />}
      {team && (
        <Card background="hero">
          <Row spread wrap>
            <Column gap={0}>
              <Typography color="heroCaption" variant="caption">
                {t('team.documented')}
              </Typography>
              <Typography color="onHero" tabular variant="heading">
                {formatHours(team.totalMinutes)}
              </Typography>
            </Column>
            <Button
              icon={UserRoundPlus}
              label={t('team.invite.action')}
              onPress={openInvite}
              variant="hero"
            />
          </Row>
        </Card>
      )}
      <UnattendedVisitList />
      {sites.length === 0 && (
        <Notice
          action={{
            label: t('organisation.sites.add'),
            onPress: () => navigation.navigate('SiteEditor', {}),
          }}
          icon={MapPin}
          message={t('organisation.sites.emptyHint')}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  sectionHeading: { paddingVertical: metrics.gap },
});
