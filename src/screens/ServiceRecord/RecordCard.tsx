import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Decoration, IconTile, Row, Typography } from '@/components/atoms';
import { announceFailure } from '@/components/organisms';
import { PDF_CONTENT_TYPE } from '@/domain/fileTypes';
import { buildRecordFileName, type ServiceRecord } from '@/domain/serviceRecords';
import { useShareDownload } from '@/hooks/files/useShareDownload';
import { formatHours, formatInstant } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { record: ServiceRecord };

export function RecordCard({ record }: Props): ReactNode {
  const { caseId, pdfFileKey, signedAt, signerName, supplementNumber, totalMinutes } = record;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sharing = useShareDownload();
  const file = { contentType: PDF_CONTENT_TYPE, fileName: buildRecordFileName(record) };

  function shareRecord(): void {
    sharing.mutate({ ...file, path: `/files/${pdfFileKey}` }, { onError: announceFailure });
  }

  return (
    <Card>
      <Row>
        <Decoration>
          <IconTile icon={Signature} tone="success" />
        </Decoration>
        <Column gap={2} grow>
          {supplementNumber > 0 && (
            <Typography color="primary" variant="captionStrong">
              {t('serviceRecords.supplement', { number: supplementNumber })}
            </Typography>
          )}
          <Typography variant="strong">
            {t('serviceRecords.signedBy', { name: signerName })}
          </Typography>
          <Typography color="muted" variant="caption">
            {`${formatInstant(signedAt)} · ${formatHours(totalMinutes)}`}
          </Typography>
        </Column>
      </Row>
      <Row wrap>
        <Button
          grow
          icon={FileText}
          label={t('serviceRecords.viewPdf')}
          onPress={() =>
            navigation.navigate('FileViewer', { ...file, caseId, fileKey: pdfFileKey })
          }
          variant="soft"
        />
        <Button
          grow
          icon={Share}
          label={t('common.share')}
          loading={sharing.isPending}
          onPress={shareRecord}
          variant="soft"
        />
      </Row>
    </Card>
  );
}
