import type { ReactNode } from 'react';

export function TimeAccountScreen(): ReactNode {
  return null;
}
