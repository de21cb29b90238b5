import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentTarget } from '@/sync/attachmentQueue';

import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { ActionSheet } from '@/components/organisms';
import { usePermission } from '@/hooks/device/usePermission';
import { usePickAttachment } from '@/hooks/files/usePickAttachment';
import { translateError } from '@/i18n/errors';

type Props = { onStored: (itemId: string) => void; target: AttachmentTarget };

const SOURCES = [
  { icon: Camera, source: 'camera' },
  { icon: Images, source: 'library' },
  { icon: FileText, source: 'document' },
] as const;

/** Disappears once the permission is granted in Settings. */
function CameraDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSettings, state } = usePermission('camera');
  return state === 'granted' ? null : (
    <Notice
      action={{ label: t('common.openSettings'), onPress: openSettings }}
      message={t('files.cameraDenied')}
      tone="warning"
    />
  );
}

export function AddAttachment({ onStored, target }: Props): ReactNode {
  const { t } = useTranslation();
  const { errorCode, isPending, pickAttachment } = usePickAttachment(target, onStored);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A refusal is a notice, not a toast: on Android the app is locked when the picker returns.
  return (
    <>
      <Button
        icon={Paperclip}
        label={t('files.add')}
        loading={isPending}
        onPress={() => setIsSheetOpen(true)}
        variant="soft"
      />
      {errorCode === 'camera_denied' ? (
        <CameraDeniedNotice />
      ) : (
        errorCode && <Notice message={translateError(errorCode)} tone="danger" />
      )}
      {isSheetOpen && (
        <ActionSheet
          actions={SOURCES.map(({ icon, source }) => ({
            hint: t(`files.sourceHints.${source}`),
            icon,
            label: t(`files.sources.${source}`),
            onPress: () => pickAttachment(source),
          }))}
          onClose={() => setIsSheetOpen(false)}
          title={t('files.add')}
        />
      )}
    </>
  );
}
