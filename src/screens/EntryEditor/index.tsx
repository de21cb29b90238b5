import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button, FieldError, Pill } from '@/components/atoms';
import { StackHeader } from '@/components/molecules';
import { ScrollScreen } from '@/components/templates';
import { entryFormSchema, type EntryFormValues } from '@/domain/entryForm';
import { useDraftAutosave } from '@/hooks/entries/useDraftAutosave';
import { useInitialDraft } from '@/hooks/entries/useInitialDraft';
import { useSaveEntry } from '@/hooks/entries/useSaveEntry';

import { ConfidentialCard } from './ConfidentialCard';
import { GoalChips } from './GoalChips';
import { TextCard } from './TextCard';
import { VisitCard } from './VisitCard';

export function EntryEditorScreen({ navigation, route }: ScreenProps<'EntryEditor'>): ReactNode {
  const { t } = useTranslation();
  const draft = useInitialDraft(route.params);
  const form = useForm<EntryFormValues>({
    defaultValues: draft.values,
    resolver: zodResolver(entryFormSchema),
  });
  const autosave = useDraftAutosave(draft, form);
  const saveEntry = useSaveEntry();
  const [isStorageFull, setIsStorageFull] = useState(false);
  // A second tap can arrive while the screen is still sliding out.
  const isSavedRef = useRef(false);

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
    navigation.popTo('CaseDetail', { caseId: values.caseId, savedEntryId: draft.entryId });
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
            {isStorageFull && <FieldError code="storage_full" />}
            <Button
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
        <TextCard autoFocus={draft.baseVersion === 0 && draft.values.appointmentId !== null} />
        <GoalChips />
        <ConfidentialCard />
      </ScrollScreen>
    </FormProvider>
  );
}
