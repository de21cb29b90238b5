import { QueryClientContext } from '@tanstack/react-query';
import { memo, type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSession } from '@/session/userSession';
import type { WorkingSetStore } from '@/sync/workingSetStore';

import { TabHeader } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { UserSessionContext } from '@/hooks/session/useSession';
import { useSnapshotQuery, WorkingSetContext } from '@/hooks/sync/useWorkingSet';
import { useReminderScheduling } from '@/hooks/time/useReminderScheduling';

import type { CaseLink } from './useCaseLink';

import { StackNavigator } from './StackNavigator';

type Props = {
  caseLink: CaseLink;
  /** Undefined until the first unlock after a cold start. Today then has only header and week. */
  userSession: undefined | UserSession;
};

const EMPTY_STORE: WorkingSetStore = {
  getWorkingSet: () => undefined,
  subscribe: () => () => undefined,
};

/** Waits for the network only after sign-in; every later start has a cached snapshot. */
function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshotQuery();
  return (
    <ScrollScreen header={<TabHeader title={t('common.appName')} />}>
      <QueryFallback query={query} skeletonHeights={[76, 100, 100, 100]} />
    </ScrollScreen>
  );
}

/** A separate component, so that its update every minute does not render the navigator. */
function ReminderScheduler(): ReactNode {
  useReminderScheduling();
  return null;
}

/** Memoised, so that locking and unlocking do not render the navigator. */
export const SignedInApp = memo(function SignedInApp({ caseLink, userSession }: Props): ReactNode {
  const { getWorkingSet, subscribe } = userSession?.workingSetStore ?? EMPTY_STORE;
  const workingSet = useSyncExternalStore(subscribe, getWorkingSet);

  return (
    <UserSessionContext value={userSession}>
      <QueryClientContext value={userSession?.queryClient}>
        <WorkingSetContext value={workingSet}>
          {workingSet && <ReminderScheduler />}
          {userSession && !workingSet ? (
            <FirstSyncScreen />
          ) : (
            <StackNavigator caseLink={caseLink} />
          )}
        </WorkingSetContext>
      </QueryClientContext>
    </UserSessionContext>
  );
});
