import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Typography } from '@/components/atoms';
import { Notice, Sheet } from '@/components/molecules';
import { isPlanned } from '@/domain/appointments';
import { joinMemberNames } from '@/domain/cases';
import { useCaseAppointments } from '@/hooks/appointments/useCaseAppointments';
import { useNow } from '@/hooks/device/useNow';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { OpenVisitCheck } from '../CaseDetail/OpenVisitCheck';

type Props = { caseId: string; memberIds: string[]; onClose: () => void; onConfirm: () => void };

export function UnassignSheet({ caseId, memberIds, onClose, onConfirm }: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const now = useNow();
  // A removed manager can still open the case and attend its visits.
  const workerIds = new Set(memberIds.filter((id) => membersById.get(id)?.role === 'worker'));
  const plannedVisits = (useCaseAppointments(caseId).data?.items ?? []).filter(
    (visit) => workerIds.has(visit.workerId) && isPlanned(visit, now),
  );

  return (
    <Sheet onClose={onClose} title={t('cases.unassign.title')}>
      <Typography>
        {t('cases.unassign.effect', { names: joinMemberNames(memberIds, membersById) })}
      </Typography>
      <OpenVisitCheck caseId={caseId} workerIds={memberIds}>
        {plannedVisits.length > 0 && (
          <Notice
            message={t('cases.unassign.plannedVisits', { count: plannedVisits.length })}
            tone="warning"
          />
        )}
        <Button label={t('cases.unassign.action')} onPress={onConfirm} variant="danger" />
      </OpenVisitCheck>
      <Button label={t('common.cancel')} onPress={onClose} variant="soft" />
    </Sheet>
  );
}
