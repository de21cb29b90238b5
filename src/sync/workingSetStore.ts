import { lruMemoize } from '@reduxjs/toolkit';
import { notifyManager, QueryObserver } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import type { Unsubscribe } from '@/device/types';
import type { Snapshot } from '@/domain/types';

import type { SendContext } from './operations/types';

import { buildWorkingSet, type WorkingSet } from './overlay';
import { buildSnapshotQuery } from './snapshot';
import { isUserItem } from './unsentChanges';

export type WorkingSetStore = {
  /** Returns the same object until its content changes, and undefined before the first sync. */
  getWorkingSet: () => undefined | WorkingSet;
  /** The snapshot is fetched and refreshed while there is a subscriber. */
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createWorkingSetStore(context: Omit<SendContext, 'device'>): WorkingSetStore {
  const { outbox, queryClient } = context;
  const snapshotQuery = buildSnapshotQuery(context);
  const buildOnChange = lruMemoize(buildWorkingSet, shallowEqual);

  return {
    getWorkingSet() {
      const snapshot = queryClient.getQueryData<Snapshot>(snapshotQuery.queryKey);
      // No screen shows access-log reports, so they must not cause a render.
      const items = outbox.getAll().filter((item) => isUserItem(item));
      return snapshot && buildOnChange(snapshot, items);
    },
    subscribe(listener) {
      // Batching lets an acknowledgement and the removal of its outbox item render once.
      const unsubscribeFromSnapshot = new QueryObserver(queryClient, snapshotQuery).subscribe(
        notifyManager.batchCalls(listener),
      );
      const unsubscribeFromOutbox = outbox.subscribe(listener);
      return () => {
        unsubscribeFromSnapshot();
        unsubscribeFromOutbox();
      };
    },
  };
}
