import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { useTheme } from '@/context/theme';

import type { FileViewProps } from '../types';

import { writeTemporaryFile } from './temporaryFiles';

export function PdfView({ file: { base64 }, onError }: FileViewProps): ReactNode {
  const { colors } = useTheme();
  const [uri, setUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  // For a data: URI, react-native-pdf writes a file of its own and leaves it in the cache.
  useEffect(() => {
    const pendingFile = writeTemporaryFile('document.pdf', base64);
    pendingFile.then((file) => setUri(file.uri)).catch(() => reportError());
    return () => {
      pendingFile.then((file) => file.deleteFile()).catch(() => undefined);
    };
  }, [base64]);

  if (!uri) {
    return null;
  }
  return (
    <Pdf
      fitPolicy={0}
      onError={() => onError()}
      source={{ uri }}
      style={[styles.pdf, { backgroundColor: colors.background }]}
      trustAllCerts={false}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
