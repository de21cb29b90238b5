import { BillingLineScreen } from '@/screens/BillingLine';
import { CancelInvoiceScreen } from '@/screens/CancelInvoice';
import { InvoiceDetailScreen } from '@/screens/InvoiceDetail';
import { OpenInvoicesScreen } from '@/screens/OpenInvoices';
import { RecordPaymentScreen } from '@/screens/RecordPayment';

import type { ScreenRegistry } from '../types';

export type BillingRoutes = {
  BillingLine: { caseId: string; month: string };
  CancelInvoice: { invoiceId: string };
  InvoiceDetail: { invoiceId: string };
  OpenInvoices: undefined;
  RecordPayment: { invoiceId: string };
};

export const billingScreens: ScreenRegistry<BillingRoutes> = {
  BillingLine: { component: BillingLineScreen },
  CancelInvoice: { component: CancelInvoiceScreen },
  InvoiceDetail: { component: InvoiceDetailScreen },
  OpenInvoices: { component: OpenInvoicesScreen },
  RecordPayment: { component: RecordPaymentScreen },
};
