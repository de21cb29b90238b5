import { QueryClientProvider } from '@tanstack/react-query';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSession } from '@/session/userSession';

import { TabHeader } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { UserSessionContext } from '@/hooks/session/useSession';
import { useOutboxSubscription } from '@/hooks/sync/useOutboxItems';
import { useSnapshotQuery, WorkingSetContext } from '@/hooks/sync/useWorkingSet';
import { useReminderScheduling } from '@/hooks/time/useReminderScheduling';
import { buildWorkingSet } from '@/sync/overlay';

import type { CaseLink } from './useCaseLink';

import { StackNavigator } from './StackNavigator';

type Props = { caseLink: CaseLink; userSession: UserSession };

/** Waits for the network only after sign-in; every later start has a cached snapshot. */
function WorkingSetProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshotQuery();
  const outboxItems = useOutboxSubscription();
  const workingSet = useMemo(
    () => query.data && buildWorkingSet(query.data, outboxItems),
    [outboxItems, query.data],
  );

  if (!workingSet) {
    return (
      <ScrollScreen header={<TabHeader title={t('common.appName')} />}>
        <QueryFallback query={query} skeletonHeights={[76, 100, 100, 100]} />
      </ScrollScreen>
    );
  }
  return <WorkingSetContext value={workingSet}>{children}</WorkingSetContext>;
}

/** A separate component, so that its update every minute does not render the navigator. */
function ReminderScheduler(): ReactNode {
  useReminderScheduling();
  return null;
}

/** Memoised, so that locking and unlocking do not render the navigator. */
export const SignedInApp = memo(function SignedInApp({ caseLink, userSession }: Props): ReactNode {
  return (
    <UserSessionContext value={userSession}>
      <QueryClientProvider client={userSession.queryClient}>
        <WorkingSetProvider>
          <ReminderScheduler />
          <StackNavigator caseLink={caseLink} />
        </WorkingSetProvider>
      </QueryClientProvider>
    </UserSessionContext>
  );
});
