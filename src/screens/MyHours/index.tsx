import type { ReactNode } from 'react';

export function MyHoursScreen(): ReactNode {
  return null;
}
