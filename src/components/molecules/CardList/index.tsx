import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/atoms';

type Props = { children: ReactNode };

/** A card of divided rows, which bring their own vertical padding. For long lists use CardSegment. */
export function CardList({ children }: Props): ReactNode {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
