import type { OutboxItem } from './outbox';

import { getHandler, type Operation } from './operations';

/** A change that is unsent for this long is overdue, and the user is reminded of it. */
export const OVERDUE_AFTER_MS = 4 * 60 * 60 * 1000;

/** Access-log reports are not the user's work. */
export type UserOperation = Exclude<Operation, { kind: 'caseView' }>;
type UserItem = OutboxItem<UserOperation>;

/**
 * All outbox items of one record, which the user sees as one: the newest operation, with the state
 * that decides whether it can be sent. `id` and `createdAt` are those of the first item.
 */
export type UnsentChange = UserItem & { items: UserItem[] };

export function isUserItem(item: OutboxItem): item is UserItem {
  return item.operation.kind !== 'caseView';
}

function getRecordId({ id, operation }: OutboxItem): string {
  if (operation.kind === 'entry') {
    return operation.entry.id;
  }
  return operation.kind === 'appointment' ? operation.appointment.id : id;
}

function appendItem(change: UnsentChange, item: UserItem): UnsentChange {
  // An entry's first item blocks the later ones. An appointment's newest item supersedes the others.
  const { errorCode, state } = item.operation.kind === 'entry' ? change : item;
  return { ...change, errorCode, items: [...change.items, item], operation: item.operation, state };
}

/** Returns the user's unsent work, oldest first. */
export function selectUnsentChanges(items: OutboxItem[]): UnsentChange[] {
  const changesByRecordId = new Map<string, UnsentChange>();
  for (const item of items.filter((candidate) => isUserItem(candidate))) {
    const recordId = getRecordId(item);
    const change = changesByRecordId.get(recordId);
    changesByRecordId.set(recordId, change ? appendItem(change, item) : { ...item, items: [item] });
  }
  return [...changesByRecordId.values()];
}

/** Returns the server version that the first item of an entry's change is based on; 0 if it is new. */
export function getBaseVersion({ items }: UnsentChange): number {
  const operation = items[0]?.operation;
  return operation?.kind === 'entry' ? operation.entry.version - 1 : 0;
}

/** Whether change cannot be sent until the user has resolved one of refusedChanges. */
export function isBlocked(
  { operation, sequence }: UnsentChange,
  refusedChanges: UnsentChange[],
): boolean {
  const { dependsOn, queue } = getHandler(operation);
  return refusedChanges.some(
    (refused) =>
      (refused.sequence < sequence || getHandler(refused.operation).queue !== queue) &&
      dependsOn(operation, refused),
  );
}
