import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow, LoadingCards, Notice } from '@/components/molecules';
import { hasStarted, needsDocumentation } from '@/domain/appointments';
import { useCaseAppointments } from '@/hooks/appointments/useCaseAppointments';
import { useNow } from '@/hooks/device/useNow';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatInstant } from '@/i18n/format';

type Props = {
  caseId: string;
  children: ReactNode;
  /** Limits the check to the visits of these workers. */
  workerIds?: string[];
};

/**
 * Names the undocumented visits, whose entries may be waiting on a phone. It shows children, the
 * confirming button, only after a fresh response, because a cached one may lack a visit.
 */
export function OpenVisitCheck({ caseId, children, workerIds }: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const now = useNow();
  const query = useCaseAppointments(caseId);

  if (query.isPaused) {
    return <Notice icon={CloudOff} message={t('common.needsConnection')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        message={t('cases.openVisitsFailed')}
        tone="warning"
      />
    );
  }
  if (!query.isSuccess || !query.isFetchedAfterMount) {
    return <LoadingCards heights={[76]} />;
  }

  const openVisits = query.data.items
    .filter((visit) => needsDocumentation(visit) && hasStarted(visit, now))
    .filter(({ workerId }) => !workerIds || workerIds.includes(workerId));
  return (
    <>
      {openVisits.length > 0 && (
        <>
          <Notice message={t('cases.openVisits', { count: openVisits.length })} tone="warning" />
          <CardList>
            {openVisits.map(({ id, start, workerId }) => (
              <ListRow
                key={id}
                subtitle={membersById.get(workerId)?.displayName}
                title={formatInstant(start)}
              />
            ))}
          </CardList>
        </>
      )}
      {children}
    </>
  );
}
