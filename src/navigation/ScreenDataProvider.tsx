import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { useWorkingSet, WorkingSetContext } from '@/hooks/sync/useWorkingSet';

type Props = { children: ReactNode };

/** A covered screen receives each change in a background render, after the visible screen. */
function ScreenDataProvider({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const workingSet = useWorkingSet();
  const deferredWorkingSet = useDeferredValue(workingSet);
  return (
    <WorkingSetContext value={isFocused ? workingSet : deferredWorkingSet}>
      {children}
    </WorkingSetContext>
  );
}

export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenDataProvider>{children}</ScreenDataProvider>;
}
