import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/domain/billing';

import { Pill } from '@/components/atoms';

type Props = { invoice: Invoice };

const STATUS_STYLES = {
  cancelled: { icon: Ban, tone: 'neutral' },
  draft: { icon: PenLine, tone: 'warning' },
  issued: { icon: Clock, tone: 'primary' },
  paid: { icon: Check, tone: 'success' },
  partPaid: { icon: ChartPie, tone: 'warning' },
} as const;

/** The status, followed by "Overdue" where that applies. */
export function InvoiceStatusPills({ invoice: { kind, overdue, status } }: Props): ReactNode {
  const { t } = useTranslation();
  if (kind === 'cancellation') {
    return <Pill icon={Undo2} label={t('invoices.kinds.cancellation')} />;
  }
  return (
    <>
      <Pill label={t(`invoices.statuses.${status}`)} {...STATUS_STYLES[status]} />
      {overdue && <Pill icon={ClockAlert} label={t('invoices.overdue')} tone="danger" />}
    </>
  );
}
