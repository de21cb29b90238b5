import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Column, IconButton, Row, Typography } from '@/components/atoms';

type Props = { title?: string; trailing?: ReactNode };

export function StackHeader({ title, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={4} style={styles.header}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column grow>
        {title ? (
          <Typography
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
            role="heading"
            variant="heading"
          >
            {title}
          </Typography>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: 8,
    paddingLeft: metrics.gutter - 10,
    paddingRight: metrics.gutter,
    paddingTop: 6,
  },
});
