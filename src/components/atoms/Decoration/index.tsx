import type { ReactNode } from 'react';

import { useHasLargeText } from '@/components/useHasLargeText';

type Props = { children: ReactNode };

/** An icon or avatar that only repeats the text beside it. Large text takes its width. */
export function Decoration({ children }: Props): ReactNode {
  return useHasLargeText() ? null : children;
}
