import type { LucideIcon } from 'lucide-react-native';

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';

import type { CaseFile } from '@/domain/types';
import type { UserOperation } from '@/sync/unsentChanges';

import { i18n } from '@/i18n';
import { formatInstant, formatRelativeDate, formatTimeRange } from '@/i18n/format';

type Description = { detail: string; icon: LucideIcon; kindLabel: string; title: string };

export function describeOperation(
  operation: UserOperation,
  casesById: Map<string, CaseFile>,
): Description {
  function getCaseName(caseId: string): string {
    return casesById.get(caseId)?.name ?? i18n.t('entries.unavailableCase');
  }

  switch (operation.kind) {
    case 'appointment': {
      const { cancellation, caseId, start } = operation.appointment;
      return {
        detail: formatInstant(start),
        icon: CalendarDays,
        kindLabel: i18n.t(cancellation ? 'sync.kinds.cancellation' : 'sync.kinds.appointment'),
        title: getCaseName(caseId),
      };
    }
    case 'attachment': {
      return {
        detail: operation.caption || operation.fileName,
        icon: Paperclip,
        kindLabel: i18n.t('sync.kinds.attachment'),
        title: getCaseName(operation.caseId),
      };
    }
    case 'clockEvent': {
      return {
        detail: formatInstant(operation.event.at),
        icon: Clock,
        kindLabel: i18n.t('sync.kinds.clockEvent'),
        title: i18n.t(`sync.clockEvents.${operation.event.type}`),
      };
    }
    case 'entry': {
      const { caseId, date, deleted, durationMinutes, startTime } = operation.entry;
      return {
        detail: `${formatRelativeDate(date)}, ${formatTimeRange(startTime, durationMinutes)}`,
        icon: NotebookPen,
        kindLabel: i18n.t(deleted ? 'sync.kinds.deletion' : 'sync.kinds.entry'),
        title: getCaseName(caseId),
      };
    }
  }
}
