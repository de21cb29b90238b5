import type { ReactNode } from 'react';

import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/atoms';
import { announceFailure } from '@/components/organisms';
import { buildInvoiceFileName, type Invoice } from '@/domain/billing';
import { PDF_CONTENT_TYPE } from '@/domain/fileTypes';
import { useShareDownload } from '@/hooks/files/useShareDownload';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { fileKey: string; invoice: Invoice };

export function PdfActions({ fileKey, invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isConnected = useIsConnected();
  const shareDownload = useShareDownload();
  const file = { contentType: PDF_CONTENT_TYPE, fileName: buildInvoiceFileName(invoice) };

  function sharePdf(): void {
    shareDownload.mutate({ ...file, path: `/files/${fileKey}` }, { onError: announceFailure });
  }

  return (
    <Row align="stretch" wrap>
      <Button
        disabled={!isConnected}
        grow
        icon={FileText}
        label={t('invoices.viewPdf')}
        onPress={() =>
          navigation.navigate('FileViewer', { ...file, caseId: invoice.caseId, fileKey })
        }
        variant="soft"
      />
      <Button
        disabled={!isConnected}
        grow
        icon={Share}
        label={t('common.share')}
        loading={shareDownload.isPending}
        onPress={sharePdf}
        variant="soft"
      />
    </Row>
  );
}
