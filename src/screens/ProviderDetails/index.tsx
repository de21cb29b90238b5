import type { ReactNode } from 'react';

export function ProviderDetailsScreen(): ReactNode {
  return null;
}
