import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { LoadingCards, Notice } from '@/components/molecules';

type Props = { query: UseInfiniteQueryResult };

/** For `onEndReached`. After a failure only the footer's button repeats the request. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isError) {
    void query.fetchNextPage();
  }
}

/** Says below a paged list why it is incomplete. Renders nothing once the last page is loaded. */
export function PagingFooter({ query }: Props): ReactNode {
  const { t } = useTranslation();

  function requestPage(): void {
    void (query.data ? query.fetchNextPage() : query.refetch());
  }

  if (query.data && !query.hasNextPage) {
    return null;
  }
  if (query.isPaused) {
    return <Notice icon={CloudOff} message={t('cases.paging.offline')} />;
  }
  if (query.isFetching) {
    return <LoadingCards heights={[76]} />;
  }
  if (query.isError) {
    return (
      <Notice
        action={{ label: t('common.retry'), onPress: requestPage }}
        message={t('cases.paging.failed')}
        tone="warning"
      />
    );
  }
  return <Button label={t('cases.paging.more')} onPress={requestPage} variant="text" />;
}
