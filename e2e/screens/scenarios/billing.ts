import type { Scenario } from './scenario';

const INVOICES = ['common.tabs.Billing', 'invoices.title', 'common.previousMonth'];

export const billingScenarios: Scenario[] = [
  {
    empty: { fields: ['lines'], text: 'billing.emptyTitle' },
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'Billing',
    role: 'admin',
    steps: ['common.tabs.Billing'],
  },
  {
    name: 'Billing-confirm',
    role: 'admin',
    steps: [
      'common.tabs.Billing',
      'billing.create.action',
      ({ page }) => page.getByRole('dialog').waitFor(),
    ],
  },
  {
    empty: { fields: ['items'], text: 'invoices.emptyHint' },
    hasRequestStates: true,
    name: 'Billing-invoices',
    role: 'admin',
    steps: INVOICES,
  },
  {
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'BillingLine',
    role: 'admin',
    steps: ['common.tabs.Billing', 'Nowak'],
  },
  {
    empty: { fields: ['items', 'openCount'], text: 'invoices.allPaidTitle' },
    hasOfflineState: true,
    name: 'OpenInvoices',
    role: 'admin',
    steps: [...INVOICES, 'invoices.showOpen'],
  },
  {
    hasOfflineState: true,
    hasRequestStates: true,
    name: 'InvoiceDetail',
    role: 'admin',
    steps: [...INVOICES, 'Nowak'],
  },
  {
    hasOfflineState: true,
    name: 'RecordPayment',
    role: 'admin',
    steps: [...INVOICES, 'Nowak', 'invoices.payment.record'],
  },
  {
    hasOfflineState: true,
    name: 'CancelInvoice',
    role: 'admin',
    steps: [...INVOICES, 'Lüdenscheidt', 'common.moreActions', 'invoices.cancel.action'],
  },
];
