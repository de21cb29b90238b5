import type { UseFormReturn } from 'react-hook-form';

import { useCallback, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { EntryDraft, EntryFormValues } from '@/domain/entryForm';

import { useAppStatusListener } from '@/context/device';
import { getCurrentInstant } from '@/domain/calendar';

import { useUserSession } from '../session/useSession';

const AUTOSAVE_DELAY_MS = 300;

type DraftStatus = 'failed' | 'none' | 'saved';

type DraftAutosave = { deleteDraft: () => void; status: DraftStatus };

/** Stores the form's values while the user types, and at once when the screen or the app is left. */
export function useDraftAutosave(
  draft: EntryDraft,
  { getValues, subscribe }: UseFormReturn<EntryFormValues>,
): DraftAutosave {
  const { drafts } = useUserSession();
  const [isResumed] = useState(drafts.get(draft.entryId) !== undefined);
  const [status, setStatus] = useState<DraftStatus>(isResumed ? 'saved' : 'none');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancelPendingWrite = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
  }, []);

  const deleteDraft = useCallback(() => {
    cancelPendingWrite();
    drafts.delete(draft.entryId);
    setStatus('none');
  }, [cancelPendingWrite, draft.entryId, drafts]);

  const flushPendingWrite = useCallback(() => {
    if (timerRef.current === undefined) {
      return;
    }
    cancelPendingWrite();
    const values = getValues();
    const isBlank = draft.baseVersion === 0 && values.text.trim() === '';
    const isUnchanged = !isResumed && shallowEqual(values, draft.values);
    if (isBlank || isUnchanged) {
      deleteDraft();
      return;
    }
    try {
      drafts.set(draft.entryId, { ...draft, updatedAt: getCurrentInstant(), values });
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
  }, [cancelPendingWrite, deleteDraft, draft, drafts, getValues, isResumed]);

  useAppStatusListener(flushPendingWrite);
  useEffect(() => {
    const unsubscribe = subscribe({
      callback() {
        timerRef.current ??= setTimeout(flushPendingWrite, AUTOSAVE_DELAY_MS);
      },
      formState: { values: true },
    });
    return () => {
      unsubscribe();
      flushPendingWrite();
    };
  }, [flushPendingWrite, subscribe]);

  return { deleteDraft, status };
}
