import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { CardList, ListRow, Notice, SectionHeading } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useUnattendedVisits } from '@/hooks/team/useTeam';
import { useRefetchOnFocus } from '@/navigation/useRefetchOnFocus';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = {
  /** Limits the list to this member's visits. */
  memberId?: string;
};

/** The cases with planned visits whose worker was deactivated or can no longer open the case. */
export function UnattendedVisitList({ memberId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { casesById, membersById } = useWorkingSet();
  const query = useUnattendedVisits();
  useRefetchOnFocus(query);
  const items =
    query.data?.items.filter(({ workerId }) => !memberId || workerId === memberId) ?? [];
  if (items.length === 0) {
    return null;
  }

  const totalCount = items.reduce((total, { visitCount }) => total + visitCount, 0);
  return (
    <>
      {memberId !== undefined && <SectionHeading title={t('appointments.title')} />}
      <Notice message={t('team.unattendedVisits', { count: totalCount })} tone="warning" />
      <CardList>
        {items.map(({ caseId, visitCount, workerId }) => (
          <ListRow
            key={`${caseId} ${workerId}`}
            onPress={() => navigation.navigate('CaseAppointments', { caseId })}
            subtitle={[
              !memberId && membersById.get(workerId)?.displayName,
              t('today.visitCount', { count: visitCount }),
            ]
              .filter(Boolean)
              .join(' · ')}
            title={casesById.get(caseId)?.name ?? t('entries.unavailableCase')}
          />
        ))}
      </CardList>
    </>
  );
}
