import type { ReactNode } from 'react';

export function FileViewerScreen(): ReactNode {
  return null;
}
