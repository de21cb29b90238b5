import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Column, Icon, Touchable } from '@/components/atoms';

import { ListRow } from '../ListRow';

type Props = { children: ReactNode; leading?: ReactNode; subtitle: string; title: string };

/** A row of a CardList that mounts its children while it is expanded. */
export function DisclosureRow({ children, ...rowProps }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow {...rowProps} trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} />} />
      </Touchable>
      {isExpanded && (
        <Column gap={8} style={styles.content}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: metrics.cardPadding },
});
