import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Schemas } from '@/domain/types';

import { CURSOR_PAGING, listPageItems } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { searchArchive } from '@/data/services/cases';
import { cleanText, MAX_NAME_LENGTH } from '@/domain/text';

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
    ...CURSOR_PAGING,
    meta: { persist: search === '' },
    queryFn: ({ pageParam }) => searchArchive(api, { cursor: pageParam, search }),
    queryKey: queryKeys.caseLists('archive', search),
  });
  return {
    cases: listPageItems(query.data),
    isFiltered: search !== '',
    query,
  };
}
