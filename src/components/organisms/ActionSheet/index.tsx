import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/atoms';
import { CardList, ListRow, Sheet } from '@/components/molecules';

export type SheetAction = {
  hint?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  label: string;
  onPress: () => void;
};

type Props = { actions: SheetAction[]; onClose: () => void; title: string };

export function ActionSheet({ actions, onClose, title }: Props): ReactNode {
  return (
    <Sheet onClose={onClose} title={title}>
      <CardList>
        {actions.map(({ hint, icon, isDestructive, label, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
            subtitle={hint}
            title={label}
            trailing={null}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
