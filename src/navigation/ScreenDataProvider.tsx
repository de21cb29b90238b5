import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useDeferredValue } from 'react';

import { WorkingSetContext } from '@/hooks/sync/useWorkingSet';

type Props = { children: ReactNode; route: { name: string } };

/**
 * Mounts Today at once, and any other screen once there is a working set. A covered screen
 * receives each change in a background render, after the visible screen.
 */
function ScreenDataProvider({ children, route }: Props): ReactNode {
  const isFocused = useIsFocused();
  const workingSet = use(WorkingSetContext);
  const deferredWorkingSet = useDeferredValue(workingSet);
  const screenWorkingSet = isFocused ? workingSet : deferredWorkingSet;
  if (!screenWorkingSet && route.name !== 'Today') {
    return null;
  }
  return <WorkingSetContext value={screenWorkingSet}>{children}</WorkingSetContext>;
}

export function renderScreenLayout({ children, route }: Props): ReactElement {
  return <ScreenDataProvider route={route}>{children}</ScreenDataProvider>;
}
