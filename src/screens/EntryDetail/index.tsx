import type { ReactNode } from 'react';

export function EntryDetailScreen(): ReactNode {
  return null;
}
