import Archive from 'lucide-react-native/icons/archive';
import FolderClosed from 'lucide-react-native/icons/folder-closed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusChange } from '@/domain/cases';
import type { CaseFile } from '@/domain/types';

import { Notice } from '@/components/molecules';
import { toLocalDate } from '@/domain/calendar';
import { findApprovalWarning } from '@/domain/caseHours';
import { useNow } from '@/hooks/device/useNow';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { StatusChangeSheet } from './StatusChangeSheet';

type Props = { caseFile: CaseFile };

const INACTIVE_STATUSES = {
  archived: { change: 'restore', icon: Archive },
  closed: { change: 'reopen', icon: FolderClosed },
} as const;

function ApprovalNotice({ caseFile }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager } = useWorkingSet();
  const warning = findApprovalWarning(caseFile, toLocalDate(useNow()));
  if (!warning) {
    return null;
  }
  const editAction = {
    label: t('cases.editApprovals'),
    onPress: () => navigation.navigate('CaseEditor', { caseId: caseFile.id }),
  };
  return (
    <Notice
      action={isManager ? editAction : undefined}
      message={t(`cases.approvalWarnings.${warning.kind}`, {
        date: warning.date && formatDate(warning.date),
      })}
      tone="warning"
    />
  );
}

/** Says that the case is closed or archived, or that the approval of an active one needs attention. */
export function CaseNotice({ caseFile }: Props): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useWorkingSet();
  const [pendingChange, setPendingChange] = useState<StatusChange>();
  const { closedAt, status } = caseFile;
  if (status === 'active') {
    return <ApprovalNotice caseFile={caseFile} />;
  }
  const { change, icon } = INACTIVE_STATUSES[status];
  const changeAction = {
    label: t(`cases.statusChanges.${change}.action`),
    onPress: () => setPendingChange(change),
  };
  return (
    <>
      <Notice
        action={isManager ? changeAction : undefined}
        icon={icon}
        message={t(`cases.statusNotices.${status}`, {
          date: closedAt && formatDate(toLocalDate(closedAt)),
        })}
      />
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
