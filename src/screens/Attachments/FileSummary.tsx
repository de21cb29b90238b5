import type { ReactNode } from 'react';

import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';
import { isPhotoType } from '@/domain/fileTypes';

import { formatFileDetails, getFileTitle } from './fileLabels';

type Props = {
  /** Further lines below the type and size. */
  children?: ReactNode;
  file: { caption: string; contentType: string; fileName: string; sizeBytes: number };
  thumbnailUri?: string;
};

export function FileSummary({ children, file, thumbnailUri }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row align="flex-start" style={styles.summary}>
      <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.primarySoft }]}>
        <Icon
          color="primary"
          glyph={isPhotoType(file.contentType) ? ImageIcon : FileText}
          size={24}
        />
        {thumbnailUri ? (
          <Image
            resizeMethod="resize"
            source={{ uri: thumbnailUri }}
            style={StyleSheet.absoluteFill}
            testID="thumbnail"
          />
        ) : null}
      </View>
      <Column gap={2} grow style={styles.text}>
        <Typography variant="strong">{getFileTitle(file)}</Typography>
        <Typography color="muted" variant="caption">
          {formatFileDetails(file)}
        </Typography>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 14 },
  text: { alignSelf: 'center' },
  thumbnail: {
    alignItems: 'center',
    borderRadius: 12,
    height: 60,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 60,
  },
});
