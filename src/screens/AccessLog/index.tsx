import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Chip, Row, Typography } from '@/components/atoms';
import { StackHeader, StatePanel } from '@/components/molecules';
import { loadNextPage, PagingFooter, QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { useAccessLog } from '@/hooks/cases/useAccessLog';
import { useCaseFile } from '@/hooks/cases/useCaseFile';
import { useRefresh } from '@/hooks/sync/useRefresh';

import { AccessDayCard } from './AccessDayCard';

export function AccessLogScreen({ route }: ScreenProps<'AccessLog'>): ReactNode {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { caseFile } = useCaseFile(caseId);
  const [includeSync, setIncludeSync] = useState(false);
  const { days, query } = useAccessLog(caseId, includeSync);

  return (
    <ListScreen
      data={days}
      emptyState={
        query.data ? (
          <StatePanel
            icon={ShieldCheck}
            message={t('cases.accessLog.emptyHint')}
            title={t('cases.accessLog.emptyTitle')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      header={<StackHeader title={t('cases.accessLog.title')} />}
      keyExtractor={({ date }) => date}
      listFooter={days.length > 0 && <PagingFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      refresh={refresh}
      renderItem={({ item }) => <AccessDayCard day={item} />}
      spaced
    >
      {caseFile && (
        <Typography color="muted" variant="caption">
          {t('cases.accessLog.description', { name: caseFile.name })}
        </Typography>
      )}
      <Row>
        <Chip
          label={t('cases.accessLog.includeSync')}
          onPress={() => setIncludeSync(!includeSync)}
          selected={includeSync}
        />
      </Row>
    </ListScreen>
  );
}
