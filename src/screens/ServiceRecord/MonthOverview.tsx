import Signature from 'lucide-react-native/icons/signature';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceMonth } from '@/domain/serviceRecords';

import { Notice, SectionHeading, StatePanel } from '@/components/molecules';

import { RecordCard } from './RecordCard';
import { ServiceRows } from './ServiceRows';

type Props = { caseName: string | undefined; serviceMonth: ServiceMonth };

/** The rows that still need a signature, then the signed records, newest first. */
export function MonthOverview({
  caseName,
  serviceMonth: { records, unsignedMinutes, unsignedRows },
}: Props): ReactNode {
  const { t } = useTranslation();
  const needsSupplement = records.length > 0 && unsignedRows.length > 0;

  if (records.length + unsignedRows.length === 0) {
    return (
      <StatePanel
        icon={Signature}
        message={t('serviceRecords.emptyHint')}
        title={t('serviceRecords.emptyTitle')}
      />
    );
  }
  return (
    <>
      {needsSupplement && (
        <Notice message={t('serviceRecords.supplementHint', { count: unsignedRows.length })} />
      )}
      {unsignedRows.length > 0 && (
        <ServiceRows caseName={caseName} rows={unsignedRows} totalMinutes={unsignedMinutes} />
      )}
      {needsSupplement && <SectionHeading title={t('serviceRecords.alreadySigned')} />}
      {[...records].reverse().map((record) => (
        <Fragment key={record.id}>
          <RecordCard record={record} />
          <ServiceRows caseName={caseName} rows={record.rows} totalMinutes={record.totalMinutes} />
        </Fragment>
      ))}
    </>
  );
}
