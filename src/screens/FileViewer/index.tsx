import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { IconButton } from '@/components/atoms';
import { StackHeader, StatePanel } from '@/components/molecules';
import { announceFailure, QueryFallback } from '@/components/organisms';
import { ScreenFrame, ScrollScreen } from '@/components/templates';
import { useDevice } from '@/context/device';
import { hasViewer, isPhotoType } from '@/domain/fileTypes';
import { useFileContent } from '@/hooks/files/useFileContent';
import { useShareDownload } from '@/hooks/files/useShareDownload';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactNode {
  const { caseId, contentType, fileKey, fileName } = route.params;
  const { t } = useTranslation();
  const { PdfView, PhotoView } = useDevice();
  const [hasViewError, setHasViewError] = useState(false);
  const isViewable = hasViewer(contentType) && !hasViewError;
  const query = useFileContent(caseId, isViewable ? fileKey : null);
  const sharing = useShareDownload();

  // Downloading again lets the server check the access and log the export.
  function shareFile(): void {
    if (!sharing.isPending) {
      sharing.mutate(
        { contentType, fileName, path: `/files/${fileKey}` },
        { onError: announceFailure },
      );
    }
  }

  const header = (
    <StackHeader
      title={fileName}
      trailing={
        <IconButton
          icon={Share}
          label={t('common.share')}
          loading={sharing.isPending}
          onPress={shareFile}
          variant="soft"
        />
      }
    />
  );

  if (!isViewable) {
    return (
      <ScrollScreen header={header}>
        <StatePanel
          action={{ icon: Share, label: t('files.openElsewhere'), onPress: shareFile }}
          icon={FileText}
          message={t(hasViewError ? 'files.viewFailedHint' : 'files.noPreviewHint')}
          title={t('files.noPreview')}
        />
      </ScrollScreen>
    );
  }
  if (query.data === undefined) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} skeletonHeights={[460]} />
      </ScrollScreen>
    );
  }
  const FileView = isPhotoType(contentType) ? PhotoView : PdfView;
  return (
    <ScreenFrame header={header}>
      <FileView
        file={{ base64: query.data, contentType, fileName }}
        onError={() => setHasViewError(true)}
      />
    </ScreenFrame>
  );
}
