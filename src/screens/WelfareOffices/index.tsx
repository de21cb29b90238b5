import type { ReactNode } from 'react';

export function WelfareOfficesScreen(): ReactNode {
  return null;
}
