import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { StackHeader } from '@/components/molecules';
import { NoAccessPanel, QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useCaseFile } from '@/hooks/cases/useCaseFile';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { CaseForm } from './CaseForm';

function SavedCaseForm({ caseId }: { caseId: string }): ReactNode {
  const { isManager } = useWorkingSet();
  const { caseFile, query } = useCaseFile(caseId);
  // The form must stay mounted if the case leaves the cache, as when a colleague archives it.
  const [initialCase, setInitialCase] = useState(caseFile);
  if (caseFile && !initialCase) {
    setInitialCase(caseFile);
  }

  if (!initialCase || !isManager) {
    return (
      <ScrollScreen header={<StackHeader />}>
        {isManager ? <QueryFallback query={query} /> : <NoAccessPanel />}
      </ScrollScreen>
    );
  }
  return <CaseForm initialCase={initialCase} />;
}

export function CaseEditorScreen({ route }: ScreenProps<'CaseEditor'>): ReactNode {
  const { caseId } = route.params;
  return caseId ? <SavedCaseForm caseId={caseId} /> : <CaseForm />;
}
