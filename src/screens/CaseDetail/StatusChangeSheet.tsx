import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { StatusChange } from '@/domain/cases';
import type { CaseFile } from '@/domain/types';

import { Button, Typography } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { announceSuccess, MutationButton } from '@/components/organisms';
import { useChangeCaseStatus } from '@/hooks/cases/useCaseMutations';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

import { OpenVisitCheck } from './OpenVisitCheck';

type Props = { caseFile: Pick<CaseFile, 'id' | 'name'>; change: StatusChange; onClose: () => void };

export function StatusChangeSheet({ caseFile, change, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const mutation = useChangeCaseStatus(caseFile.id, () => {
    onClose();
    announceSuccess(t(`cases.statusChanges.${change}.done`));
  });
  const submitButton = (
    <MutationButton
      isConnected={isConnected}
      label={t(`cases.statusChanges.${change}.action`)}
      mutation={mutation}
      onPress={() => mutation.mutate(change)}
    />
  );

  return (
    <Sheet onClose={onClose} title={t(`cases.statusChanges.${change}.title`)}>
      <Typography>{t(`cases.statusChanges.${change}.effect`, { name: caseFile.name })}</Typography>
      {change === 'close' || change === 'archive' ? (
        <OpenVisitCheck caseId={caseFile.id}>{submitButton}</OpenVisitCheck>
      ) : (
        submitButton
      )}
      <Button label={t('common.cancel')} onPress={onClose} variant="soft" />
    </Sheet>
  );
}
