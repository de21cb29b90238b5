import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms';
import { MonthSwitcher, SegmentedControl, TabHeader } from '@/components/molecules';
import { announceFailure } from '@/components/organisms';
import { addMonths, getCurrentMonth } from '@/domain/calendar';
import { useShareDownload } from '@/hooks/files/useShareDownload';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

import { InvoicesView } from './InvoicesView';
import { LinesView } from './LinesView';

export function BillingScreen(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const shareDownload = useShareDownload();
  // A month is billed after it has ended.
  const [month, setMonth] = useState(() => addMonths(getCurrentMonth(), -1));
  const [view, setView] = useState<'invoices' | 'lines'>('lines');

  function exportMonth(): void {
    shareDownload.mutate(
      {
        contentType: 'text/csv',
        fileName: `Abrechnung-${month}.csv`,
        path: `/billing/${month}/export`,
      },
      { onError: announceFailure },
    );
  }

  const header = (
    <TabHeader
      title={t('common.tabs.Billing')}
      trailing={
        <IconButton
          disabled={!isConnected}
          icon={FileSpreadsheet}
          label={t('billing.exportCsv')}
          loading={shareDownload.isPending}
          onPress={exportMonth}
          variant="soft"
        />
      }
    />
  );
  const controls = (
    <>
      <MonthSwitcher month={month} onChange={setMonth} />
      <SegmentedControl
        label={t('billing.view')}
        onChange={setView}
        options={[
          { label: t('billing.toBill'), value: 'lines' },
          { label: t('invoices.title'), value: 'invoices' },
        ]}
        value={view}
      />
    </>
  );

  return view === 'lines' ? (
    <LinesView
      controls={controls}
      header={header}
      month={month}
      onShowInvoices={() => setView('invoices')}
    />
  ) : (
    <InvoicesView
      controls={controls}
      header={header}
      month={month}
      onShowLines={() => setView('lines')}
    />
  );
}
