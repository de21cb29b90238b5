import type { Invoice } from '@/domain/billing';

import { i18n } from '@/i18n';

export function formatInvoiceTitle({ kind, number }: Pick<Invoice, 'kind' | 'number'>): string {
  return number === null
    ? i18n.t('invoices.draft.title')
    : `${i18n.t(`invoices.kinds.${kind}`)} ${number}`;
}
