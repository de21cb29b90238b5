import type { ReactNode } from 'react';

import Lock from 'lucide-react-native/icons/lock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/entryForm';

import { Icon, Toggle } from '@/components/atoms';
import { CardList, ListRow } from '@/components/molecules';

export function ConfidentialCard(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<EntryFormValues, 'confidential'>({ name: 'confidential' });
  return (
    <CardList>
      <ListRow
        leading={<Icon color={field.value ? 'danger' : 'muted'} glyph={Lock} />}
        subtitle={t('entries.confidentialHint')}
        title={t('entries.confidential')}
        trailing={
          <Toggle label={t('entries.confidential')} onChange={field.onChange} value={field.value} />
        }
      />
    </CardList>
  );
}
