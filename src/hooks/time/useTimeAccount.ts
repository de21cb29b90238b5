import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchTimeAccount } from '@/data/services/time';

import { useUserSession } from '../session/useSession';

/** Without memberId, the signed-in user's account. */
export function useTimeAccount(
  month: string,
  memberId?: string,
): UseQueryResult<Schemas['TimeAccountResponse']> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchTimeAccount(api, memberId, month),
    queryKey: queryKeys.time('account', memberId ?? 'me', month),
  });
}
