import { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { buildEntry, CASE_ID } from '@test/factories';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

import { cacheEntry } from '../entryCache';

it('completes a deletion whose response was lost before its case was archived', async () => {
  const entry = buildEntry();
  const app = await startHeadlessApp({ entries: [entry] });
  app.api.failNextRequest('DELETE /entries', 'lostResponse');
  app.editEntry(entry, { deleted: true });
  await advanceClock();

  app.api.editCase({ status: 'archived' });
  await advanceClock(5000);

  expect(app.getUnsentChanges()).toEqual([]);
});

it('keeps a listed entry that was restored after the acknowledged deletion', async () => {
  const restoredEntry = buildEntry({ version: 3 });
  const queryKey = queryKeys.case(CASE_ID, 'entries', 'all');
  const entryPages = { pageParams: [null], pages: [{ items: [restoredEntry], nextCursor: null }] };
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, entryPages);

  await cacheEntry(queryClient, { ...restoredEntry, deleted: true, version: 2 });

  expect(queryClient.getQueryData(queryKey)).toEqual(entryPages);
});
