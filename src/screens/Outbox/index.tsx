import type { ReactNode } from 'react';

export function OutboxScreen(): ReactNode {
  return null;
}
