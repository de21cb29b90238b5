import { InvoiceDetailScreen } from '@/screens/InvoiceDetail';

import type { ScreenRegistry } from '../types';

export type BillingRoutes = {
  InvoiceDetail: { invoiceId: string };
};

export const billingScreens: ScreenRegistry<BillingRoutes> = {
  InvoiceDetail: { component: InvoiceDetailScreen },
};
