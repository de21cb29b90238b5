import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Typography } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { joinMemberNames } from '@/domain/cases';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { OpenVisitCheck } from '../CaseDetail/OpenVisitCheck';

type Props = { caseId: string; memberIds: string[]; onClose: () => void; onConfirm: () => void };

export function UnassignSheet({ caseId, memberIds, onClose, onConfirm }: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  return (
    <Sheet onClose={onClose} title={t('cases.unassign.title')}>
      <Typography>
        {t('cases.unassign.effect', { names: joinMemberNames(memberIds, membersById) })}
      </Typography>
      <OpenVisitCheck caseId={caseId} workerIds={memberIds}>
        <Button label={t('cases.unassign.action')} onPress={onConfirm} variant="danger" />
      </OpenVisitCheck>
      <Button label={t('common.cancel')} onPress={onClose} variant="soft" />
    </Sheet>
  );
}
