import type { ReactNode } from 'react';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconButton, Input } from '@/components/atoms';

type Props = { onChange: (query: string) => void; placeholder: string; value: string };

export function SearchField({ onChange, placeholder, value }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Icon glyph={Search} />
      <Input
        aria-label={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        placeholder={placeholder}
        style={styles.input}
        value={value}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          variant="row"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingRight: 4, paddingVertical: 0 },
  input: { flex: 1, minHeight: 48 },
});
