import { useDeferredValue, useMemo } from 'react';

import type { CaseFile } from '@/domain/types';

import { createSearch } from '@/domain/search';

import { useWorkingSet } from '../sync/useWorkingSet';

/** The working set's cases whose name or reference matches searchText, by status. */
export function useCaseSearch(searchText: string): Record<'active' | 'closed', CaseFile[]> {
  const { cases } = useWorkingSet();
  const deferredText = useDeferredValue(searchText);
  const searchCases = useMemo(
    () => createSearch(cases, ({ clientRef, name }) => `${name} ${clientRef}`),
    [cases],
  );

  return useMemo(() => {
    const matches = searchCases(deferredText);
    return {
      active: matches.filter(({ status }) => status === 'active'),
      closed: matches.filter(({ status }) => status === 'closed'),
    };
  }, [deferredText, searchCases]);
}
