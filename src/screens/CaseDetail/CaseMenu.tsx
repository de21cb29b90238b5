import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderClosed from 'lucide-react-native/icons/folder-closed';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusChange } from '@/domain/cases';
import type { CaseFile } from '@/domain/types';

import { IconButton } from '@/components/atoms';
import { ActionSheet, type SheetAction } from '@/components/organisms';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { AppointmentsButton } from '../CaseAppointments/AppointmentsButton';
import { StatusChangeSheet } from './StatusChangeSheet';

type Props = { caseFile: CaseFile };

const CHANGES_BY_STATUS: Record<CaseFile['status'], StatusChange[]> = {
  active: ['close', 'archive'],
  archived: ['restore'],
  closed: ['reopen', 'archive'],
};
const CHANGE_ICONS = {
  archive: Archive,
  close: FolderClosed,
  reopen: FolderOpen,
  restore: ArchiveRestore,
};

export function CaseMenu({ caseFile }: Props): ReactNode {
  const { id: caseId, name, status } = caseFile;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager } = useWorkingSet();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingChange, setPendingChange] = useState<StatusChange>();
  if (!isManager) {
    return <AppointmentsButton caseId={caseId} />;
  }

  const editAction = {
    icon: Pencil,
    label: t('cases.editor.editTitle'),
    onPress: () => navigation.navigate('CaseEditor', { caseId }),
  };
  const actions: SheetAction[] = [
    ...(status === 'archived' ? [] : [editAction]),
    {
      icon: CalendarDays,
      label: t('cases.appointments'),
      onPress: () => navigation.navigate('CaseAppointments', { caseId }),
    },
    {
      icon: ShieldCheck,
      label: t('cases.accessLog.title'),
      onPress: () => navigation.navigate('AccessLog', { caseId }),
    },
    ...CHANGES_BY_STATUS[status].map((change) => ({
      icon: CHANGE_ICONS[change],
      label: t(`cases.statusChanges.${change}.action`),
      onPress: () => setPendingChange(change),
    })),
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet actions={actions} onClose={() => setIsOpen(false)} title={name} />}
      {pendingChange && (
        <StatusChangeSheet
          caseFile={caseFile}
          change={pendingChange}
          onClose={() => setPendingChange(undefined)}
        />
      )}
    </>
  );
}
