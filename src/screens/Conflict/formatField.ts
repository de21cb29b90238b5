import type { DetailField } from '@/domain/entryDiff';
import type { Entry } from '@/domain/types';
import type { WorkingSet } from '@/sync/overlay';

import { formatPosition } from '@/domain/coordinates';
import { i18n } from '@/i18n';
import { formatDate, formatInstant } from '@/i18n/format';

/** Each returns null for an empty field. */
const FORMATTERS: Record<DetailField, (entry: Entry, workingSet: WorkingSet) => null | string> = {
  appointment({ appointmentId }, { appointments }) {
    const appointment = appointments.find(({ id }) => id === appointmentId);
    return appointment
      ? formatInstant(appointment.start)
      : appointmentId && i18n.t('sync.conflict.linked');
  },
  case: ({ caseId }, { casesById }) =>
    casesById.get(caseId)?.name ?? i18n.t('entries.unavailableCase'),
  confidential: ({ confidential }) =>
    i18n.t(confidential ? 'sync.conflict.yes' : 'sync.conflict.no'),
  date: ({ date }) => formatDate(date),
  goal({ caseId, goalId }, { casesById }) {
    const goal = casesById.get(caseId)?.goals.find(({ id }) => id === goalId);
    return goal ? goal.text : goalId && i18n.t('sync.conflict.linked');
  },
  location: ({ lat, lng }) => (lat === null || lng === null ? null : formatPosition({ lat, lng })),
  place: ({ place }) => place,
  startTime: ({ startTime }) => startTime,
};

export function formatField(field: DetailField, entry: Entry, workingSet: WorkingSet): string {
  return FORMATTERS[field](entry, workingSet) || i18n.t('sync.conflict.empty');
}
