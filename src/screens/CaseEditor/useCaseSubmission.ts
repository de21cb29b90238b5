import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { CaseVersions } from '@/domain/caseMerge';
import type { CaseFile } from '@/domain/types';

import { announceSuccess } from '@/components/organisms';
import { type CaseContent, extractCaseContent } from '@/domain/caseForm';
import { RequestError } from '@/domain/errors';
import { useSaveCase } from '@/hooks/cases/useCaseMutations';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Conflict = { currentCase: CaseFile; versions: CaseVersions };

type CaseSubmission = {
  /** The saved case that the form's input is based on; undefined for a new case. */
  baseCase: CaseFile | undefined;
  conflict: Conflict | undefined;
  mutation: ReturnType<typeof useSaveCase>;
  saveContent: (content: CaseContent) => void;
  setBaseCase: (caseFile: CaseFile) => void;
};

export function useCaseSubmission(
  initialCase: CaseFile | undefined,
  isDirty: boolean,
): CaseSubmission {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const markSaved = useDiscardGuard(isDirty);
  const [caseId] = useState(() => initialCase?.id ?? generateUuid());
  const [baseCase, setBaseCase] = useState(initialCase);
  // A new case can only conflict after a lost response. Its base is then the first request.
  const [firstContent, setFirstContent] = useState<CaseContent>();
  const mutation = useSaveCase(caseId, baseCase?.version);

  function leaveEditor(): void {
    markSaved();
    announceSuccess(t('cases.editor.saved'));
    if (initialCase) {
      navigation.goBack();
    } else {
      navigation.replace('CaseDetail', { caseId });
    }
  }

  function saveContent(content: CaseContent): void {
    setFirstContent(firstContent ?? content);
    mutation.mutate(content, { onSuccess: leaveEditor });
  }

  function readConflict(): Conflict | undefined {
    const { error, variables: local } = mutation;
    const base = baseCase ? extractCaseContent(baseCase) : firstContent;
    if (!(error instanceof RequestError) || error.status !== 409 || !base || !local) {
      return undefined;
    }
    const currentCase = error.current as CaseFile;
    return { currentCase, versions: { base, local, remote: extractCaseContent(currentCase) } };
  }

  return { baseCase, conflict: readConflict(), mutation, saveContent, setBaseCase };
}
