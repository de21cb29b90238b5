import type { BillingEntry, BillingLine, Invoice, InvoiceDetail } from '@/domain/billing';
import type { Schemas } from '@/domain/types';

import type { ApiClient } from '../client';

export type ConfirmedTotal = { amountCents: number; month: string };
export type InvoiceFilter = { month?: string; openOnly?: boolean };

export async function fetchBillingLines(api: ApiClient, month: string): Promise<BillingLine[]> {
  const { data } = await api.get<Schemas['BillingMonthResponse']>(`/billing/${month}`);
  return data.lines;
}

export async function fetchBillingEntries(
  api: ApiClient,
  month: string,
  caseId: string,
): Promise<BillingEntry[]> {
  const { data } = await api.get<Schemas['BillingEntryList']>(
    `/billing/${month}/cases/${caseId}/entries`,
  );
  return data.items;
}

export async function putReview(
  api: ApiClient,
  { amountCents, caseId, month, reviewed }: BillingLine,
): Promise<BillingLine> {
  const request: Schemas['ReviewRequest'] = { amountCents, reviewed };
  const { data } = await api.put<BillingLine>(`/billing/${month}/cases/${caseId}/review`, request);
  return data;
}

export async function createInvoices(
  api: ApiClient,
  { amountCents, month }: ConfirmedTotal,
): Promise<Invoice[]> {
  const request: Schemas['InvoiceCreationRequest'] = { amountCents };
  const { data } = await api.post<Schemas['InvoiceList']>(`/billing/${month}/invoices`, request);
  return data.items;
}

export async function fetchInvoicePage(
  api: ApiClient,
  params: InvoiceFilter & { cursor: null | string },
): Promise<Schemas['InvoicePage']> {
  const { data } = await api.get<Schemas['InvoicePage']>('/invoices', { params });
  return data;
}

export async function fetchInvoice(api: ApiClient, invoiceId: string): Promise<InvoiceDetail> {
  const { data } = await api.get<InvoiceDetail>(`/invoices/${invoiceId}`);
  return data;
}

export async function recordPayment(
  api: ApiClient,
  invoiceId: string,
  request: Schemas['PaymentRequest'],
): Promise<InvoiceDetail> {
  const { data } = await api.post<InvoiceDetail>(`/invoices/${invoiceId}/payments`, request);
  return data;
}

export async function voidPayment(
  api: ApiClient,
  invoiceId: string,
  paymentId: string,
): Promise<InvoiceDetail> {
  const { data } = await api.post<InvoiceDetail>(
    `/invoices/${invoiceId}/payments/${paymentId}/void`,
  );
  return data;
}

export async function cancelInvoice(
  api: ApiClient,
  invoiceId: string,
  request: Schemas['CancellationRequest'],
): Promise<InvoiceDetail> {
  const { data } = await api.post<InvoiceDetail>(`/invoices/${invoiceId}/cancel`, request);
  return data;
}

export async function sendInvoiceEmail(api: ApiClient, invoiceId: string): Promise<InvoiceDetail> {
  const { data } = await api.post<InvoiceDetail>(`/invoices/${invoiceId}/email`);
  return data;
}
