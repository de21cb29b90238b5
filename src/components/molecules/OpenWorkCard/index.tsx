import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';

import { Card, Column, Decoration, Icon, Typography } from '@/components/atoms';

type Props = { caption: string; onPress: () => void; title: string };

/** An amber card that leads to documentation that is still open. */
export function OpenWorkCard({ caption, onPress, title }: Props): ReactNode {
  return (
    <Card background="warningSoft" onPress={onPress} style={styles.card}>
      <Decoration>
        <Icon color="warning" glyph={PenLine} />
      </Decoration>
      <Column gap={0} grow>
        <Typography color="warning" variant="strong">
          {title}
        </Typography>
        <Typography color="warning" variant="caption">
          {caption}
        </Typography>
      </Column>
      <Icon color="warning" glyph={ChevronRight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: 12 },
});
