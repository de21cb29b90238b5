import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { IconButton, Row, Typography } from '@/components/atoms';
import { CardSegment, SectionHeading, StackHeader, StatePanel } from '@/components/molecules';
import { PositionList, QueryFallback } from '@/components/organisms';
import { ListScreen, ScrollScreen } from '@/components/templates';
import { isBillable } from '@/domain/billing';
import { useBillingEntries, useBillingLines } from '@/hooks/billing/useBillingLines';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { formatHours, formatMoney } from '@/i18n/format';
import { useRefetchOnFocus } from '@/navigation/useRefetchOnFocus';

import { BilledCaseHeading } from '../Billing/BilledCaseHeading';
import { ConnectionNotice } from '../Billing/ConnectionNotice';
import { MissingDetailsNotices } from '../Billing/MissingDetailsNotices';
import { ReviewToggle } from '../Billing/ReviewToggle';
import { AttentionList } from './AttentionList';
import { BillingEntryRow } from './BillingEntryRow';

export function BillingLineScreen({ navigation, route }: ScreenProps<'BillingLine'>): ReactNode {
  const { caseId, month } = route.params;
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { lines, query: linesQuery } = useBillingLines(month);
  const entriesQuery = useBillingEntries(month, caseId);
  useRefetchOnFocus(linesQuery);
  useRefetchOnFocus(entriesQuery);
  const line = lines?.find((candidate) => candidate.caseId === caseId);
  const entries = entriesQuery.data ?? [];

  const header = (
    <StackHeader
      title={t('billing.toBill')}
      trailing={
        <IconButton
          icon={FolderOpen}
          label={t('billing.openCase')}
          onPress={() => navigation.push('CaseDetail', { caseId })}
          variant="soft"
        />
      }
    />
  );

  if (!line) {
    return (
      <ScrollScreen header={header}>
        {lines && !linesQuery.isFetching ? (
          <StatePanel
            action={{
              label: t('billing.backToBilling'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Billing' }),
            }}
            icon={CircleCheck}
            message={t('billing.errors.nothing_to_bill')}
            title={t('billing.emptyTitle')}
            tone="success"
          />
        ) : (
          <QueryFallback query={linesQuery} />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ListScreen
      data={entries}
      emptyState={!entriesQuery.data && <QueryFallback query={entriesQuery} />}
      footer={
        isBillable(line) && (
          <Row spread wrap>
            <Typography tabular variant="heading">
              {formatMoney(line.amountCents)}
            </Typography>
            <ReviewToggle line={line} />
          </Row>
        )
      }
      header={header}
      keyExtractor={(entry) => entry.id}
      refresh={refresh}
      renderItem={({ index, item }) => (
        <CardSegment index={index} rowCount={entries.length}>
          <BillingEntryRow
            entry={item}
            onPress={() => navigation.navigate('EntryDetail', { caseId, entryId: item.id })}
          />
        </CardSegment>
      )}
    >
      <BilledCaseHeading item={line} />
      <ConnectionNotice />
      {isBillable(line) && (
        <>
          <PositionList positions={line.positions} />
          <MissingDetailsNotices items={[line]} />
        </>
      )}
      <AttentionList line={line} />
      {entries.length > 0 && (
        <SectionHeading
          title={t('billing.entries')}
          trailing={
            <Typography color="muted" tabular variant="caption">
              {t('billing.billableHours', { hours: formatHours(line.minutes) })}
            </Typography>
          }
        />
      )}
    </ListScreen>
  );
}
