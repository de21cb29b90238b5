import type { Schemas } from '@/domain/types';

import { applySessionEvents, listSessions, type WorkSession } from '@/domain/workSessions';

import type { ClockEventOperation } from './operations/clockEvent';
import type { Outbox, OutboxItem } from './outbox';

export type ClockItem = OutboxItem<ClockEventOperation>;

function selectClockItems(items: OutboxItem[]): ClockItem[] {
  return items.filter((item): item is ClockItem => item.operation.kind === 'clockEvent');
}

function selectSessionItems(items: OutboxItem[], workSessionId: string): ClockItem[] {
  return selectClockItems(items).filter(
    ({ operation }) => operation.workSessionId === workSessionId,
  );
}

export function selectRefusedClockItems(items: OutboxItem[]): ClockItem[] {
  return selectClockItems(items).filter(({ state }) => state !== 'pending');
}

/** Returns the sessions of clock with the pending events applied. A refused event has no effect. */
export function overlayClockEvents(
  clock: Schemas['ClockState'],
  items: OutboxItem[],
): WorkSession[] {
  const pendingItems = selectClockItems(items).filter(({ state }) => state === 'pending');
  return applySessionEvents(
    listSessions(clock),
    pendingItems.map(({ operation }) => operation),
  );
}

/** Returns a session as the user recorded it, refused events included. */
export function buildRecordedSession(
  clock: Schemas['ClockState'],
  items: OutboxItem[],
  workSessionId: string,
): undefined | WorkSession {
  return applySessionEvents(
    listSessions(clock).filter(({ id }) => id === workSessionId),
    selectSessionItems(items, workSessionId).map(({ operation }) => operation),
  )[0];
}

export function discardSessionEvents(outbox: Outbox, workSessionId: string): void {
  outbox.deleteItems(selectSessionItems(outbox.getAll(), workSessionId));
}

/** Discarding a clock-in also discards the rest of its session. */
export function discardClockItem(outbox: Outbox, { id, operation }: ClockItem): void {
  if (operation.event.type === 'in') {
    discardSessionEvents(outbox, operation.workSessionId);
  } else {
    outbox.delete(id);
  }
}
