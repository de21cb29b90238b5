import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { IconTile } from '@/components/atoms';
import { CardList, ListRow, StatePanel } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { caseFile: CaseFile };

export function GoalList({ caseFile: { goals, id: caseId, status } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager } = useWorkingSet();

  if (goals.length === 0) {
    const addAction = {
      icon: Plus,
      label: t('cases.editor.addGoal'),
      onPress: () => navigation.navigate('CaseEditor', { caseId }),
    };
    return (
      <StatePanel
        action={isManager && status !== 'archived' ? addAction : undefined}
        icon={Target}
        message={t('cases.goal.emptyHint')}
        title={t('cases.goal.emptyTitle')}
      />
    );
  }
  return (
    <CardList>
      {goals.map(({ achieved, id, text }) => (
        <ListRow
          key={id}
          leading={
            <IconTile
              icon={achieved ? CircleCheck : Target}
              tone={achieved ? 'success' : 'primary'}
            />
          }
          onPress={() => navigation.navigate('GoalDetail', { caseId, goalId: id })}
          subtitle={t(achieved ? 'cases.goal.achieved' : 'cases.goal.inProgress')}
          title={text}
        />
      ))}
    </CardList>
  );
}
