import type { ReactNode } from 'react';

import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { SectionHeading, StackHeader, StatePanel } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useCaseFile } from '@/hooks/cases/useCaseFile';

import { EntryList } from '../CaseDetail/EntryList';
import { GoalCard } from './GoalCard';

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>): ReactNode {
  const { caseId, goalId } = route.params;
  const { t } = useTranslation();
  const { caseFile, query } = useCaseFile(caseId);
  const goal = caseFile?.goals.find(({ id }) => id === goalId);
  const header = <StackHeader title={t('entries.goal')} />;

  if (!caseFile || !goal) {
    return (
      <ScrollScreen header={header}>
        {caseFile ? (
          <StatePanel
            icon={Target}
            message={t('cases.goal.removedHint')}
            title={t('cases.goal.removedTitle')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <EntryList
      caseId={caseId}
      emptyState={
        <StatePanel
          icon={NotebookPen}
          message={t('cases.goal.noEntriesHint')}
          title={t('cases.noEntriesTitle')}
        />
      }
      goalId={goalId}
      header={header}
    >
      <GoalCard caseFile={caseFile} goal={goal} />
      <SectionHeading title={t('cases.goal.linkedEntries')} />
    </EntryList>
  );
}
