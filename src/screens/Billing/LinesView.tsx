import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/atoms';
import { AmountCard, CardSegment, StatePanel } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { isBillable, selectReviewedLines, sumAmountCents } from '@/domain/billing';
import { useBillingLines } from '@/hooks/billing/useBillingLines';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { formatDate, formatMoney } from '@/i18n/format';
import { useRefetchOnFocus } from '@/navigation/useRefetchOnFocus';

import { ConnectionNotice } from './ConnectionNotice';
import { CreateInvoicesButton } from './CreateInvoicesButton';
import { LineRow } from './LineRow';
import { MissingDetailsNotices } from './MissingDetailsNotices';

type Props = { controls: ReactNode; header: ReactNode; month: string; onShowInvoices: () => void };

export function LinesView({ controls, header, month, onShowInvoices }: Props): ReactNode {
  const { t } = useTranslation();
  const { lines = [], query } = useBillingLines(month);
  useRefetchOnFocus(query);
  const refresh = useRefresh();
  const billableLines = lines.filter((line) => isBillable(line));
  const reviewedLines = selectReviewedLines(lines);

  return (
    <ListScreen
      data={lines}
      emptyState={
        query.data ? (
          <StatePanel
            action={{ label: t('billing.showInvoices'), onPress: onShowInvoices }}
            icon={CircleCheck}
            message={t('billing.emptyHint', { month: formatDate(month, 'monthYear') })}
            title={t('billing.emptyTitle')}
            tone="success"
          />
        ) : (
          <QueryFallback query={query} skeletonHeights={[84, 104, 104, 104]} />
        )
      }
      header={header}
      keyExtractor={(line) => line.caseId}
      listFooter={
        billableLines.length > 1 && (
          <Typography centered color="muted" variant="caption">
            {t('billing.unbilledTotal', { amount: formatMoney(sumAmountCents(lines)) })}
          </Typography>
        )
      }
      refresh={refresh}
      renderItem={({ index, item }) => (
        <CardSegment index={index} rowCount={lines.length}>
          <LineRow line={item} />
        </CardSegment>
      )}
    >
      {controls}
      {query.data !== undefined && <ConnectionNotice />}
      {billableLines.length > 0 && (
        <AmountCard
          action={
            <CreateInvoicesButton
              disabled={reviewedLines.length === 0}
              month={month}
              onCreated={onShowInvoices}
              variant="hero"
            />
          }
          amountCents={sumAmountCents(reviewedLines)}
          caption={t('billing.reviewedCount', {
            reviewed: reviewedLines.length,
            total: billableLines.length,
          })}
        />
      )}
      <MissingDetailsNotices items={billableLines} />
    </ListScreen>
  );
}
