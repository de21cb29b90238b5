import { queryKeys } from '@/data/queryKeys';
import { getScheduleWindow } from '@/domain/appointments';
import { toLocalDate } from '@/domain/calendar';

import { useUserSession } from '../session/useSession';

/** The days for which the snapshot holds every appointment. Its end advances only with a sync. */
export function useSyncedWindow(today: string): ReturnType<typeof getScheduleWindow> {
  const { queryClient } = useUserSession();
  const syncedAtMs = queryClient.getQueryState(queryKeys.snapshot())?.dataUpdatedAt;
  const syncDate = syncedAtMs ? toLocalDate(new Date(syncedAtMs).toISOString()) : today;
  return {
    firstDate: getScheduleWindow(today).firstDate,
    lastDate: getScheduleWindow(syncDate).lastDate,
  };
}
