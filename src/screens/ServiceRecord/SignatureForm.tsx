import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Button, FieldError, Row, Typography } from '@/components/atoms';
import { useDevice } from '@/context/device';
import { useTheme } from '@/context/theme';
import { getErrorCode } from '@/domain/errors';
import { type CaseMonth, serializeEntryVersions, type ServiceRow } from '@/domain/serviceRecords';
import { useSignRecord } from '@/hooks/serviceRecords/useSignRecord';

type Props = { caseMonth: CaseMonth; rows: ServiceRow[]; signerName: string };

/** Leaves room for the rows on a small phone. */
const PAD_SHARE_OF_WINDOW = 0.22;

export function SignatureForm({ caseMonth, rows, signerName }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SignaturePad } = useDevice();
  const padHeight = useWindowDimensions().height * PAD_SHARE_OF_WINDOW;
  const signing = useSignRecord(caseMonth);
  const [clearCount, setClearCount] = useState(0);
  const [errorCode, setErrorCode] = useState<string>();
  const [pngBase64, setPngBase64] = useState<null | string>(null);

  function updateDrawing(drawing: null | string): void {
    setErrorCode(undefined);
    setPngBase64(drawing);
  }

  function clearPad(): void {
    updateDrawing(null);
    setClearCount(clearCount + 1);
  }

  function signRecord(): void {
    setErrorCode(pngBase64 ? undefined : 'signature_empty');
    if (pngBase64) {
      signing.mutate(
        { entryVersions: serializeEntryVersions(rows), pngBase64, signerName },
        { onError: (error) => setErrorCode(getErrorCode(error)) },
      );
    }
  }

  return (
    <>
      <Row spread style={styles.heading}>
        <Typography maxFontSizeMultiplier={1.3} numberOfLines={2} role="heading" variant="strong">
          {t('serviceRecords.signatureOf', { name: signerName })}
        </Typography>
        <Button
          disabled={signing.isPending}
          label={t('serviceRecords.clear')}
          onPress={clearPad}
          variant="text"
        />
      </Row>
      <View
        aria-label={t('serviceRecords.pad')}
        role="img"
        style={[
          styles.pad,
          { backgroundColor: colors.paper, borderColor: colors.control, height: padHeight },
        ]}
      >
        <SignaturePad
          inkColor={colors.ink}
          key={clearCount}
          onChange={updateDrawing}
          paperColor={colors.paper}
        />
        <View style={[styles.baseline, { backgroundColor: colors.control }]} />
      </View>
      {errorCode ? (
        <FieldError code={errorCode} />
      ) : (
        <Typography color="muted" maxFontSizeMultiplier={1.3} variant="caption">
          {t('serviceRecords.locksEntries', { count: rows.length })}
        </Typography>
      )}
      <Button
        icon={Signature}
        label={t('serviceRecords.sign')}
        loading={signing.isPending}
        onPress={signRecord}
      />
    </>
  );
}

const styles = StyleSheet.create({
  baseline: {
    bottom: '22%',
    height: 1,
    left: 16,
    opacity: 0.4,
    pointerEvents: 'none',
    position: 'absolute',
    right: 16,
  },
  heading: { marginTop: -4 },
  pad: { borderRadius: metrics.radius, borderWidth: 1, overflow: 'hidden' },
});
