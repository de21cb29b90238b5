import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useDeferredValue } from 'react';

import { WorkingSetContext } from '@/hooks/sync/useWorkingSet';

type Props = { children: ReactNode };

/**
 * Mounts its screen once there is a working set. A covered screen receives each change in a
 * background render, after the visible screen.
 */
function ScreenDataProvider({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const workingSet = use(WorkingSetContext);
  const deferredWorkingSet = useDeferredValue(workingSet);
  const screenWorkingSet = isFocused ? workingSet : deferredWorkingSet;
  return (
    screenWorkingSet && <WorkingSetContext value={screenWorkingSet}>{children}</WorkingSetContext>
  );
}

export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenDataProvider>{children}</ScreenDataProvider>;
}
