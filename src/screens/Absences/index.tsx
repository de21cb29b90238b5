import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Absence } from '@/domain/absences';
import type { ScreenProps } from '@/navigation/types';

import { metrics } from '@/assets/theme';
import { Column, Typography } from '@/components/atoms';
import {
  CardSegment,
  MemberLabel,
  Notice,
  SectionHeading,
  StackHeader,
  StatePanel,
} from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { getCurrentDate } from '@/domain/calendar';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useAbsences } from '@/hooks/time/useAbsences';
import { useViewedMember } from '@/hooks/time/useViewedMember';

import { AbsenceRow } from './AbsenceRow';

type SectionRow = { absence: Absence; index: number; rowCount: number; title: string };

function buildSection(title: string, absences: Absence[]): SectionRow[] {
  return absences.map((absence, index) => ({ absence, index, rowCount: absences.length, title }));
}

export function AbsencesScreen({ navigation, route }: ScreenProps<'Absences'>): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useWorkingSet();
  const member = useViewedMember(route.params.userId);
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const query = useAbsences(member.otherId);
  const canEdit = isManager && member.canEdit;
  const today = getCurrentDate();
  const absences = query.data ?? [];
  const upcomingAbsences = absences.filter(({ to }) => to >= today);
  const pastAbsences = absences.filter(({ to }) => to < today).reverse();
  const rows = [
    ...buildSection(t('time.absences.upcoming'), upcomingAbsences),
    ...buildSection(t('time.absences.past'), pastAbsences),
  ];
  const hint = t(isManager ? 'time.absences.effectHint' : 'time.absences.workerHint');
  const addAction = {
    label: t('time.absences.add'),
    onPress: () => navigation.navigate('AbsenceEditor', { userId: member.id }),
  };

  return (
    <ListScreen
      data={rows}
      emptyState={
        query.data ? (
          <StatePanel
            action={canEdit ? { ...addAction, icon: Plus } : undefined}
            icon={TreePalm}
            message={hint}
            title={t('time.absences.emptyTitle')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      floatingAction={canEdit && rows.length > 0 ? addAction : undefined}
      header={<StackHeader title={t('time.absences.title')} />}
      keyExtractor={({ absence }) => absence.id}
      listFooter={
        rows.length > 0 && (
          <Typography centered color="muted" variant="caption">
            {hint}
          </Typography>
        )
      }
      refresh={refresh}
      renderItem={({ item: { absence, index, rowCount, title } }) => (
        <Column style={index === rowCount - 1 && styles.sectionEnd}>
          {index === 0 && <SectionHeading title={title} />}
          <CardSegment index={index} rowCount={rowCount}>
            <AbsenceRow absence={absence} canRemove={canEdit} />
          </CardSegment>
        </Column>
      )}
    >
      <MemberLabel name={member.otherName} />
      {!isConnected && query.data && (
        <Notice icon={CloudOff} message={t('time.absences.offline')} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: metrics.gap },
});
