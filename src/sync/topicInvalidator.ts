import { matchQuery, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';

const COALESCING_DELAY_MS = 500;

function listKeyPrefixes(topic: string): QueryKey[] {
  const topicKey = topic.split('/');
  const totalsKeys = [
    queryKeys.caseLists(),
    queryKeys.team(),
    queryKeys.time(),
    queryKeys.billing(),
  ];
  const isCaseTopic = topicKey[0] === queryKeys.cases()[0];
  return [queryKeys.snapshot(), topicKey, ...(isCaseTopic ? totalsKeys : [])];
}

/** Invalidates the queries that live-update topics affect. A burst refetches each query once. */
export class TopicInvalidator {
  private keyPrefixes: QueryKey[] = [];
  private readonly queryClient: QueryClient;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
  }

  cancelInvalidation(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.keyPrefixes = [];
  }

  invalidateAll(): void {
    this.scheduleInvalidation([[]]);
  }

  invalidateTopic(topic: string): void {
    this.scheduleInvalidation(listKeyPrefixes(topic));
  }

  private scheduleInvalidation(keyPrefixes: QueryKey[]): void {
    this.keyPrefixes.push(...keyPrefixes);
    this.timer ??= setTimeout(() => this.invalidateQueries(), COALESCING_DELAY_MS);
  }

  private invalidateQueries(): void {
    const queries = this.queryClient.getQueryCache().findAll({
      predicate: (query) => this.keyPrefixes.some((queryKey) => matchQuery({ queryKey }, query)),
    });
    this.cancelInvalidation();
    for (const query of queries) {
      void this.invalidateQuery(query);
    }
  }

  // A running read may predate the change, so another one follows it. It is not cancelled: on a
  // slow connection, frequent changes would then keep every read from completing.
  private async invalidateQuery({ queryKey, state }: Query): Promise<void> {
    const filters = { exact: true, queryKey };
    if (state.fetchStatus === 'fetching') {
      await this.queryClient.refetchQueries(filters, { cancelRefetch: false });
    }
    await this.queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
}
