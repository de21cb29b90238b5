import { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';

import { persistQueryCache } from '../cachePersistence';
import { MAX_PATCH_ITEM_COUNT } from '../queryStore';
import { updateSnapshot } from '../snapshot';

const queryKey = queryKeys.snapshot();
const FETCHED_ENTRY = { id: 'fetched', text: 'Fetched text' };
const SAVED_ENTRY = { id: 'saved', text: 'Saved text' };

let queryClient, store, valuesByKey;

function restoreClient() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  persistQueryCache(client, store);
  return client;
}

function readStoredSnapshot() {
  return restoreClient().getQueryData(queryKey);
}

function fetchEntries(entries) {
  return queryClient.fetchQuery({ queryFn: () => ({ entries, etag: 'tag' }), queryKey });
}

function appendEntries(entries) {
  return updateSnapshot(queryClient, (snapshot) => ({
    ...snapshot,
    entries: [...snapshot.entries, ...entries],
  }));
}

beforeEach(async () => {
  valuesByKey = new Map();
  store = {
    getAllKeys: () => [...valuesByKey.keys()],
    getString: (key) => valuesByKey.get(key),
    remove: jest.fn((key) => valuesByKey.delete(key)),
    set: jest.fn((key, value) => valuesByKey.set(key, value)),
  };
  queryClient = restoreClient();
  await fetchEntries([FETCHED_ENTRY]);
  store.set.mockClear();
});

it('restores an acknowledged entry, without the outdated etag', async () => {
  await appendEntries([SAVED_ENTRY]);

  expect(readStoredSnapshot()).toEqual({ entries: [FETCHED_ENTRY, SAVED_ENTRY] });
});

it('restores entries that were acknowledged before and after a restart', async () => {
  await appendEntries([SAVED_ENTRY]);
  queryClient = restoreClient();

  await appendEntries([{ id: 'later' }]);

  expect(readStoredSnapshot().entries).toEqual([FETCHED_ENTRY, SAVED_ENTRY, { id: 'later' }]);
});

it('does not restore an entry whose deletion was acknowledged', async () => {
  await updateSnapshot(queryClient, (snapshot) => ({ ...snapshot, entries: [] }));

  expect(readStoredSnapshot().entries).toEqual([]);
});

it.each([
  ['an acknowledged entry', () => appendEntries([SAVED_ENTRY])],
  ['an unchanged response', () => fetchEntries([FETCHED_ENTRY])],
])('does not write the other entries again for %s', async (_, changeCache) => {
  await changeCache();

  expect(store.set).toHaveBeenCalledTimes(1);
  expect(store.set.mock.lastCall[1]).not.toContain(FETCHED_ENTRY.text);
});

it('starts a new patch after MAX_PATCH_ITEM_COUNT changed items', async () => {
  await appendEntries([SAVED_ENTRY]);
  await appendEntries(Array.from({ length: MAX_PATCH_ITEM_COUNT }, (_, id) => ({ id })));

  await appendEntries([{ id: 'later' }]);

  expect(store.set.mock.lastCall[1]).not.toContain(SAVED_ENTRY.text);
  expect(readStoredSnapshot()).toEqual(queryClient.getQueryData(queryKey));
});

it('erases content that a response omits', async () => {
  await appendEntries([SAVED_ENTRY]);

  await fetchEntries([]);

  expect([...valuesByKey.values()].join(' ')).not.toMatch(/Fetched text|Saved text/);
});

it('ignores the patch of an earlier snapshot that a kill left behind', async () => {
  await appendEntries([SAVED_ENTRY]);
  store.remove.mockImplementationOnce(() => undefined);

  await fetchEntries([]);

  expect(readStoredSnapshot().entries).toEqual([]);
});

it('stores a response that hit a full disk together with the next change', async () => {
  store.set.mockImplementationOnce(() => {
    throw new Error('disk is full');
  });
  await fetchEntries([{ id: 'other' }]);

  await appendEntries([SAVED_ENTRY]);

  expect(readStoredSnapshot().entries).toEqual([{ id: 'other' }, SAVED_ENTRY]);
});

it('keeps the time of the last fetch when an entry is acknowledged', async () => {
  const fetchedAtMs = Date.now();
  jest.advanceTimersByTime(60_000);

  await appendEntries([SAVED_ENTRY]);

  expect(restoreClient().getQueryState(queryKey).dataUpdatedAt).toBe(fetchedAtMs);
});
