import type { UseQueryResult } from '@tanstack/react-query';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Typography } from '@/components/atoms';
import { Notice, StackHeader, StatePanel } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { type CaseMonth, serializeEntryVersions, type ServiceMonth } from '@/domain/serviceRecords';
import { useSessionController } from '@/hooks/session/useSession';
import { translateError } from '@/i18n/errors';
import { formatDate, formatHours } from '@/i18n/format';

import { ServiceRows } from './ServiceRows';
import { SignatureForm } from './SignatureForm';
import { useLockOnLeave } from './useLockOnLeave';

type Props = {
  caseMonth: CaseMonth;
  caseName: string | undefined;
  onFinish: () => void;
  query: UseQueryResult<ServiceMonth>;
  signerName: string;
};

/** What the client sees while holding the phone. Every way out of it locks the app. */
export function SigningView({
  caseMonth,
  caseName,
  onFinish,
  query,
  signerName,
}: Props): ReactNode {
  const { t } = useTranslation();
  const controller = useSessionController();
  const [initialMonth] = useState(query.data);
  const header = <StackHeader title={t('serviceRecords.title')} />;
  useLockOnLeave();

  function finishSigning(): void {
    controller.lockApp();
    onFinish();
  }

  if (!query.data || !initialMonth) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const { records, unsignedMinutes, unsignedRows } = query.data;
  const isSigned = records.length > initialMonth.records.length;
  if (isSigned || unsignedRows.length === 0) {
    return (
      <ScrollScreen header={header}>
        <StatePanel
          action={{ icon: Lock, label: t('common.done'), onPress: finishSigning }}
          icon={isSigned ? CircleCheck : Signature}
          message={t('serviceRecords.returnPhone')}
          title={t(
            isSigned ? 'serviceRecords.signedTitle' : 'serviceRecords.errors.nothing_to_sign',
          )}
          tone={isSigned ? 'success' : 'primary'}
        />
      </ScrollScreen>
    );
  }

  // When the rows change, the key discards the drawing and scrolls back to the notice.
  const entryVersions = serializeEntryVersions(unsignedRows);
  return (
    <ScrollScreen
      footer={<SignatureForm caseMonth={caseMonth} rows={unsignedRows} signerName={signerName} />}
      header={header}
      key={entryVersions}
    >
      {entryVersions !== serializeEntryVersions(initialMonth.unsignedRows) && (
        <Notice message={translateError('entries_changed')} tone="warning" />
      )}
      <Row spread wrap>
        <Typography role="heading" variant="heading">
          {formatDate(caseMonth.month, 'monthYear')}
        </Typography>
        <Typography color="muted" variant="caption">
          {t('serviceRecords.total', { hours: formatHours(unsignedMinutes) })}
        </Typography>
      </Row>
      <ServiceRows caseName={caseName} rows={unsignedRows} totalMinutes={unsignedMinutes} />
    </ScrollScreen>
  );
}
