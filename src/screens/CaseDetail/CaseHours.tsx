import type { UseQueryResult } from '@tanstack/react-query';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { Notice } from '@/components/molecules';
import { HoursCard } from '@/components/organisms';
import { toLocalDate, toMonth } from '@/domain/calendar';
import { isSnapshotMonth } from '@/domain/caseHours';
import { useNow } from '@/hooks/device/useNow';

type Props = { caseFile: CaseFile; query: UseQueryResult };

function MissingHoursNotice({ query }: Pick<Props, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return <Notice icon={CloudOff} message={t('common.offlineHint')} />;
  }
  return query.isError ? (
    <Notice
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      message={t('common.loadFailed')}
      tone="warning"
    />
  ) : (
    <Notice message={t('common.loading')} />
  );
}

export function CaseHours({ caseFile, query }: Props): ReactNode {
  const today = toLocalDate(useNow());
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const lastActiveDate = caseFile.closedAt ? toLocalDate(caseFile.closedAt) : today;
  const month = selectedMonth ?? toMonth(lastActiveDate);
  const isUsageKnown = isSnapshotMonth(month) || query.data !== undefined;
  return (
    <HoursCard
      caseFile={caseFile}
      fallback={isUsageKnown ? undefined : <MissingHoursNotice query={query} />}
      month={month}
      onMonthChange={setSelectedMonth}
      today={today}
    />
  );
}
