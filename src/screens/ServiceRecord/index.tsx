import type { ReactNode } from 'react';

export function ServiceRecordScreen(): ReactNode {
  return null;
}
