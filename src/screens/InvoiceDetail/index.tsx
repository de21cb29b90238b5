import type { ReactNode } from 'react';

export function InvoiceDetailScreen(): ReactNode {
  return null;
}
