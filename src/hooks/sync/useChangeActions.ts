import type { EntryDraft } from '@/domain/entryForm';
import type { UnsentChange } from '@/sync/unsentChanges';

import { useDevice } from '@/context/device';
import { discardChange, keepLocalVersion, retryChange } from '@/sync/resolution';

import { useUserSession } from '../session/useSession';
import { attemptWrite } from './attemptWrite';

/** Each action returns whether it was stored, and tells the user if it was not. */
type ChangeActions = {
  discardChange: (change: UnsentChange) => boolean;
  keepLocalVersion: (change: UnsentChange) => boolean;
  replaceWithDraft: (change: UnsentChange, draft: EntryDraft) => boolean;
  retryChange: (change: UnsentChange) => boolean;
};

export function useChangeActions(): ChangeActions {
  const device = useDevice();
  const session = useUserSession();
  return {
    discardChange: (change) => attemptWrite(() => discardChange(session, change, device)),
    keepLocalVersion: (change) => attemptWrite(() => keepLocalVersion(session, change)),
    replaceWithDraft: (change, draft) =>
      attemptWrite(() => {
        session.drafts.set(draft.entryId, draft);
        discardChange(session, change, device);
      }),
    retryChange: (change) => attemptWrite(() => retryChange(session, change)),
  };
}
