import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Typography } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { type ConfirmOptions, type OverlayApi, OverlayContext } from '@/context/overlay';

type Props = { children: ReactNode };

type Confirmation = ConfirmOptions & { onResult: (isConfirmed: boolean) => void };

function ConfirmSheet({
  confirmLabel,
  isDestructive,
  message,
  onResult,
  title,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={() => onResult(false)} title={title}>
      <Typography>{message}</Typography>
      <Button
        label={confirmLabel}
        onPress={() => onResult(true)}
        variant={isDestructive ? 'danger' : 'primary'}
      />
      <Button label={t('common.cancel')} onPress={() => onResult(false)} variant="soft" />
    </Sheet>
  );
}

/** Shows the sheets and confirmations of its descendants above them, inside the view tree. */
export function OverlayHost({ children }: Props): ReactNode {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  // An element in state keeps its identity, so a change of `overlays` does not render it again.
  const [confirmSheet, setConfirmSheet] = useState<ReactNode>(null);
  const api = useMemo<OverlayApi>(
    () => ({
      async confirm(options) {
        const isConfirmed = await new Promise<boolean>((resolve) => {
          setConfirmSheet(<ConfirmSheet {...options} onResult={resolve} />);
        });
        setConfirmSheet(null);
        return isConfirmed;
      },
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
      setOverlay: (id, content) => setOverlays((current) => new Map(current).set(id, content)),
    }),
    [],
  );

  return (
    <OverlayContext value={api}>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {confirmSheet}
      {[...overlays].map(([id, content], index) => (
        <View
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          key={id}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
