import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/types';

import { Button } from '@/components/atoms';
import { useConfirm } from '@/context/overlay';
import { buildCopyDraft, buildCorrectionDraft, isEntryReadOnly } from '@/domain/entryRecovery';
import { useChangeActions } from '@/hooks/sync/useChangeActions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { getBaseVersion, type UnsentChange } from '@/sync/unsentChanges';

type Props = { change: UnsentChange; entry: Entry };

/** Opens a failed entry in the editor: as a new entry if the server's can no longer be changed. */
export function EntryRecoveryButton({ change, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const { casesById, user } = useWorkingSet();
  const { replaceWithDraft } = useChangeActions();
  const caseFile = casesById.get(entry.caseId);

  function editEntry(): void {
    navigation.navigate('EntryEditor', {
      draft: buildCorrectionDraft(entry, caseFile, change.errorCode),
    });
  }

  async function copyEntry(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('sync.copyConfirm'),
      message: t('sync.copyMessage'),
      title: t('sync.copyTitle'),
    });
    const draft = buildCopyDraft(entry, caseFile, user.id);
    if (isConfirmed && replaceWithDraft(change, draft)) {
      navigation.navigate('EntryEditor', { draft });
    }
  }

  return getBaseVersion(change) > 0 && isEntryReadOnly(change.errorCode) ? (
    <Button grow label={t('sync.copy')} onPress={() => void copyEntry()} variant="soft" />
  ) : (
    <Button grow label={t('common.edit')} onPress={editEntry} variant="soft" />
  );
}
