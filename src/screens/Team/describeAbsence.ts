import type { Schemas } from '@/domain/types';

import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

export function describeAbsence({ from, kind, to }: Schemas['AbsenceResponse']): string {
  const dates = from === to ? [from] : [from, to];
  const range = dates.map((date) => formatDate(date, 'dayMonthShort')).join(' – ');
  return `${i18n.t(`team.absenceKinds.${kind}`)} · ${range}`;
}
