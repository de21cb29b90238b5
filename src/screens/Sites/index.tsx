import type { ReactNode } from 'react';

export function SitesScreen(): ReactNode {
  return null;
}
