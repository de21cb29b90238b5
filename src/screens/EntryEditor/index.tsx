import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button, FieldError, Pill } from '@/components/atoms';
import { StackHeader } from '@/components/molecules';
import { ScrollScreen } from '@/components/templates';
import { entryFormSchema, type EntryFormValues } from '@/domain/entryForm';
import { predictRefusal } from '@/domain/entryWarnings';
import { useDiscardDraft } from '@/hooks/entries/useDiscardDraft';
import { useDraftAutosave } from '@/hooks/entries/useDraftAutosave';
import { useInitialDraft } from '@/hooks/entries/useInitialDraft';
import { useSaveEntry } from '@/hooks/entries/useSaveEntry';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';

import { AppointmentLink } from './AppointmentLink';
import { ConfidentialCard } from './ConfidentialCard';
import { EntryWarnings } from './EntryWarnings';
import { GoalChips } from './GoalChips';
import { PreviousEntry } from './PreviousEntry';
import { buildStackAfterSave } from './stackAfterSave';
import { TextCard } from './TextCard';
import { VisitCard } from './VisitCard';

export function EntryEditorScreen({ navigation, route }: ScreenProps<'EntryEditor'>): ReactNode {
  const { t } = useTranslation();
  const { casesById, entries } = useWorkingSet();
  const draft = useInitialDraft(route.params);
  const form = useForm<EntryFormValues>({
    defaultValues: draft.values,
    resolver: zodResolver(entryFormSchema),
  });
  const autosave = useDraftAutosave(draft, form);
  // Leaving loses text only if the draft could not be stored.
  const markSaved = useDiscardGuard(autosave.status === 'failed');
  const discardDraft = useDiscardDraft();
  const saveEntry = useSaveEntry();
  const [isStorageFull, setIsStorageFull] = useState(false);
  // A second tap can arrive while the screen is still sliding out.
  const isSavedRef = useRef(false);
  const caseId = useWatch({ control: form.control, name: 'caseId' });
  const caseFile = casesById.get(caseId);
  const refusalCode = caseId ? predictRefusal(draft, caseFile, entries) : undefined;

  function submitEntry(values: EntryFormValues): void {
    if (isSavedRef.current) {
      return;
    }
    try {
      saveEntry(draft, values);
    } catch {
      setIsStorageFull(true);
      return;
    }
    isSavedRef.current = true;
    autosave.deleteDraft();
    markSaved();
    const caseParams = { caseId: values.caseId, savedEntryId: draft.entryId };
    navigation.dispatch((state) => CommonActions.reset(buildStackAfterSave(state, caseParams)));
  }

  async function discardAndLeave(): Promise<void> {
    if (await discardDraft(draft)) {
      // Cancels a pending write, which would store the draft again.
      autosave.deleteDraft();
      navigation.goBack();
    }
  }

  const draftPills = {
    failed: <Pill icon={CircleAlert} label={t('entries.draftFailed')} tone="danger" />,
    none: null,
    saved: <Pill icon={Check} label={t('entries.draftSaved')} />,
  };

  return (
    <FormProvider {...form}>
      <ScrollScreen
        footer={
          <>
            <FieldError code={isStorageFull ? 'storage_full' : refusalCode} />
            <Button
              disabled={refusalCode !== undefined}
              label={t('entries.save')}
              onPress={() => void form.handleSubmit(submitEntry)()}
            />
          </>
        }
        header={
          <StackHeader
            title={t(draft.baseVersion === 0 ? 'entries.newTitle' : 'entries.editTitle')}
            trailing={draftPills[autosave.status]}
          />
        }
      >
        <VisitCard />
        <AppointmentLink draft={draft} />
        {caseFile && <EntryWarnings caseFile={caseFile} draft={draft} />}
        <TextCard autoFocus={draft.baseVersion === 0 && draft.values.appointmentId !== null} />
        {caseFile && <PreviousEntry caseId={caseId} entryId={draft.entryId} />}
        <GoalChips />
        <ConfidentialCard />
        {autosave.status === 'saved' && (
          <Button
            label={t('entries.discardDraft')}
            onPress={() => void discardAndLeave()}
            variant="text"
          />
        )}
      </ScrollScreen>
    </FormProvider>
  );
}
