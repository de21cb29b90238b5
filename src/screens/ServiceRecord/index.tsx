import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { MonthSwitcher, StackHeader } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { getCurrentMonth } from '@/domain/calendar';
import { useCaseFile } from '@/hooks/cases/useCaseFile';
import { useServiceMonth } from '@/hooks/serviceRecords/useServiceMonth';
import { useRefresh } from '@/hooks/sync/useRefresh';

import { MonthOverview } from './MonthOverview';
import { SigningFooter } from './SigningFooter';
import { SigningView } from './SigningView';

export function ServiceRecordScreen({
  route: { params },
}: ScreenProps<'ServiceRecord'>): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [month, setMonth] = useState(() => params.month ?? getCurrentMonth());
  const [signerName, setSignerName] = useState<string>();
  const caseMonth = { caseId: params.caseId, month };
  const { blockingEntries, query } = useServiceMonth(caseMonth);
  const { caseFile } = useCaseFile(params.caseId);

  if (signerName !== undefined) {
    return (
      <SigningView
        caseMonth={caseMonth}
        caseName={caseFile?.name}
        onFinish={() => setSignerName(undefined)}
        query={query}
        signerName={signerName}
      />
    );
  }

  const unsignedCount = (query.data?.unsignedRows.length ?? 0) + blockingEntries.length;
  const canSign = unsignedCount > 0 && caseFile?.status !== 'archived';
  return (
    <ScrollScreen
      footer={
        canSign && (
          <SigningFooter blockingEntries={blockingEntries} onStartSigning={setSignerName} />
        )
      }
      header={<StackHeader title={t('serviceRecords.title')} />}
      refresh={refresh}
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      {query.data ? (
        <MonthOverview caseName={caseFile?.name} serviceMonth={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
