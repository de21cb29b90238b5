import type { WorkSession } from '@/domain/workSessions';

import {
  buildRecordedSession,
  type ClockItem,
  discardClockItem,
  selectRefusedClockItems,
} from '@/sync/clockQueue';

import { useUserSession } from '../session/useSession';
import { attemptWrite } from '../sync/attemptWrite';
import { useOutboxItems } from '../sync/useOutboxItems';
import { useWorkingSet } from '../sync/useWorkingSet';

export type RefusedClockEvent = {
  discardEvent: () => void;
  item: ClockItem;
  /** The session including the refused event. Undefined if the phone no longer holds it. */
  recordedSession: undefined | WorkSession;
  retryEvent: () => void;
};

export function useRefusedClockEvents(): RefusedClockEvent[] {
  const { outbox } = useUserSession();
  const { clock } = useWorkingSet();
  const items = useOutboxItems();
  return selectRefusedClockItems(items).map((item) => ({
    discardEvent: () => discardClockItem(outbox, item),
    item,
    recordedSession: buildRecordedSession(clock, items, item.operation.workSessionId),
    retryEvent: () => attemptWrite(() => outbox.retryItem(item)),
  }));
}
