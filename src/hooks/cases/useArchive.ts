import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { searchArchive } from '@/data/services/cases';
import { MAX_NAME_LENGTH } from '@/domain/caseForm';
import { cleanText } from '@/domain/text';

import { useUserSession } from '../session/useSession';

const DEBOUNCE_MS = 300;

type Archive = {
  cases: Schemas['ArchivedCaseResponse'][];
  isFiltered: boolean;
  query: UseInfiniteQueryResult;
};

export function useArchive(searchText: string): Archive {
  const { api } = useUserSession();
  const [debouncedText, setDebouncedText] = useState(searchText);
  const search = cleanText(debouncedText.trim().slice(0, MAX_NAME_LENGTH));

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const query = useInfiniteQuery({
    getNextPageParam: (page: Schemas['ArchivedCasePage']) => page.nextCursor,
    initialPageParam: null as null | string,
    meta: { persist: search === '' },
    queryFn: ({ pageParam }) => searchArchive(api, { cursor: pageParam, search }),
    queryKey: queryKeys.caseLists('archive', search),
  });
  return {
    cases: query.data?.pages.flatMap((page) => page.items) ?? [],
    isFiltered: search !== '',
    query,
  };
}
