import type { BillingLine, InvoiceDetail } from '@/domain/billing';

import type { RouteHandler } from './fakeApi/request';

import { openTab, pressButton, pressRadio, type User } from './actions';
import { CASE_ID, MANAGER } from './factories';
import { renderApp } from './renderApp';

type Options = {
  invoices?: InvoiceDetail[];
  lines?: BillingLine[];
  routes?: Record<string, RouteHandler>;
};

const BILLED_CASE = {
  amountCents: 84_313,
  caseId: CASE_ID,
  caseName: 'Familie Nowak',
  clientRef: 'N-51.3-0388',
  helpType: 'sgb8_31' as const,
  missingDetails: [],
  month: '2026-12',
  positions: [
    {
      amountCents: 45_313,
      endDate: '2026-12-15',
      minutes: 435,
      rateCents: 6250,
      startDate: '2026-12-01',
    },
    {
      amountCents: 39_000,
      endDate: '2026-12-31',
      minutes: 360,
      rateCents: 6500,
      startDate: '2026-12-16',
    },
  ],
  welfareOffice: 'Jugendamt Nord',
  welfareOfficeId: 'welfare-office',
};

export function buildBillingLine(fields: Partial<BillingLine> = {}): BillingLine {
  return {
    ...BILLED_CASE,
    caseStatus: 'active',
    minutes: 795,
    outsidePeriodMinutes: 0,
    overGrantMinutes: 0,
    reviewed: false,
    undocumentedAppointmentCount: 0,
    unsignedMinutes: 0,
    ...fields,
  };
}

export function buildInvoice(fields: Partial<InvoiceDetail> = {}): InvoiceDetail {
  return {
    ...BILLED_CASE,
    cancellationReason: null,
    canSendEmail: true,
    createdAt: '2027-01-04T09:00:00Z',
    dueDate: '2027-02-03',
    email: null,
    emailStatus: null,
    id: 'invoice',
    issueDate: '2027-01-04',
    kind: 'invoice',
    number: '2027-0001',
    openCents: 84_313,
    overdue: false,
    paidCents: 0,
    payments: [],
    pdfFileKey: 'pdf-key',
    relatedInvoice: null,
    status: 'issued',
    welfareOfficeEmail: 'rechnung@jugendamt.example',
    ...fields,
  };
}

/** The read routes serve lines and invoices by reference, so a test's own routes can change them. */
export async function openBilling({ invoices = [], lines = [], routes }: Options) {
  const app = await renderApp({ signedInAs: MANAGER });
  app.api.setRoutes({
    'GET /billing/{month}': ({ pathIds }) => ({
      lines: lines.filter(({ month }) => month === pathIds[0]),
    }),
    'GET /invoices': () => ({ items: invoices, nextCursor: null, openCents: 0, openCount: 0 }),
    'GET /invoices/{id}': ({ pathIds }) => invoices.find(({ id }) => id === pathIds[0]),
    ...routes,
  });
  await openTab(app.user, 'Billing');
  return app;
}

export async function showInvoices(user: User) {
  await pressRadio(user, 'Invoices');
}

export async function openInvoice(invoice: InvoiceDetail, options: Options = {}) {
  const app = await openBilling({ invoices: [invoice], ...options });
  await showInvoices(app.user);
  await pressButton(app.user, new RegExp(invoice.caseName));
  return app;
}
