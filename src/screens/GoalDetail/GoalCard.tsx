import type { ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import type { CaseFile, Goal } from '@/domain/types';

import {
  Card,
  Column,
  Divider,
  FieldError,
  Pill,
  Row,
  Toggle,
  Typography,
} from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { getErrorCode } from '@/domain/errors';
import { useSetGoalAchieved } from '@/hooks/cases/useCaseMutations';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

type Props = { caseFile: CaseFile; goal: Goal };

function AchievedToggle({ caseFile, goal }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const mutation = useSetGoalAchieved(caseFile.id, goal.id);
  return (
    <>
      <Divider />
      <Row spread>
        <Typography aria-hidden variant="strong">
          {t('cases.goal.achieved')}
        </Typography>
        <Toggle
          disabled={!isConnected || mutation.isPending}
          label={t('cases.goal.achieved')}
          onChange={(achieved) => mutation.mutate(achieved)}
          value={mutation.isPending ? mutation.variables : goal.achieved}
        />
      </Row>
      {mutation.error && <FieldError code={getErrorCode(mutation.error)} />}
      {!isConnected && <Notice icon={CloudOff} message={t('common.needsConnection')} />}
    </>
  );
}

export function GoalCard({ caseFile, goal }: Props): ReactNode {
  const { t } = useTranslation();
  const { isManager, user } = useWorkingSet();
  const canChange =
    caseFile.status !== 'archived' && (isManager || caseFile.caseLeadId === user.id);
  const statePill = goal.achieved ? (
    <Pill icon={Check} label={t('cases.goal.achieved')} tone="success" />
  ) : (
    <Pill icon={Target} label={t('cases.goal.inProgress')} tone="primary" />
  );

  return (
    <Card>
      <Column gap={2}>
        <Typography color="muted" variant="caption">
          {caseFile.name}
        </Typography>
        <Typography variant="heading">{goal.text}</Typography>
      </Column>
      {canChange ? <AchievedToggle caseFile={caseFile} goal={goal} /> : <Row>{statePill}</Row>}
    </Card>
  );
}
