import type { ReactNode } from 'react';

export function CaseEditorScreen(): ReactNode {
  return null;
}
