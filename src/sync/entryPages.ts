import type { InfiniteData, QueryFilters } from '@tanstack/react-query';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';

export type EntryPages = InfiniteData<Schemas['EntryPage']>;

/** Matches the paged entry lists of all cases: `queryKeys.case(caseId, 'entries', ...)`. */
export const ENTRY_PAGES_FILTER: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[2] === 'entries',
  queryKey: queryKeys.cases(),
};
