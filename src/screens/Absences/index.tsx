import type { ReactNode } from 'react';

export function AbsencesScreen(): ReactNode {
  return null;
}
