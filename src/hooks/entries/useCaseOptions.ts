import { useMemo } from 'react';

import { useWorkingSet } from '../sync/useWorkingSet';

type CaseOption = { hint: string; label: string; value: string };

/** The active cases, and selectedCaseId even if it is closed. */
export function useCaseOptions(selectedCaseId?: string): CaseOption[] {
  const { cases } = useWorkingSet();
  return useMemo(
    () =>
      cases
        .filter(({ id, status }) => status === 'active' || id === selectedCaseId)
        .map(({ clientRef, id, name }) => ({ hint: clientRef, label: name, value: id })),
    [cases, selectedCaseId],
  );
}

/** The id of the user's only active case, or an empty string if there is a choice. */
export function useDefaultCaseId(): string {
  const [firstOption, secondOption] = useCaseOptions();
  return firstOption && !secondOption ? firstOption.value : '';
}
