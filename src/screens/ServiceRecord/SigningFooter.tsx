import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalEntry } from '@/domain/types';

import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { SignerSheet } from './SignerSheet';

type Props = { blockingEntries: LocalEntry[]; onStartSigning: (signerName: string) => void };

function BlockingNotice({ blockingEntries }: Pick<Props, 'blockingEntries'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const refusedCount = blockingEntries.filter((entry) => entry.syncState !== 'pending').length;
  return refusedCount > 0 ? (
    <Notice
      action={{
        label: t('serviceRecords.reviewEntries'),
        onPress: () => navigation.navigate('Outbox'),
      }}
      message={t('serviceRecords.refusedEntries', { count: refusedCount })}
      tone="warning"
    />
  ) : (
    <Notice
      icon={CloudUpload}
      message={t('serviceRecords.pendingEntries', { count: blockingEntries.length })}
    />
  );
}

/** Starts signing, or says what signing is waiting for. */
export function SigningFooter({ blockingEntries, onStartSigning }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBlocked = blockingEntries.length > 0;

  return (
    <>
      {isBlocked ? (
        <BlockingNotice blockingEntries={blockingEntries} />
      ) : (
        !isConnected && <Notice icon={CloudOff} message={t('serviceRecords.needsConnection')} />
      )}
      <Button
        disabled={isBlocked || !isConnected}
        icon={Signature}
        label={t('serviceRecords.getSignature')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SignerSheet onClose={() => setIsSheetOpen(false)} onSubmit={onStartSigning} />
      )}
    </>
  );
}
