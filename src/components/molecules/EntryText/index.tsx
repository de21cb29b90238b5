import type { ReactNode } from 'react';

import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/types';

import { Pill, Row, Typography } from '@/components/atoms';

type Props = { entry: Pick<Entry, 'confidential' | 'text'> };

/** The complete text of an entry or revision, marked if it is confidential. */
export function EntryText({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {entry.confidential && (
        <Row>
          <Pill icon={Lock} label={t('entries.confidential')} tone="danger" />
        </Row>
      )}
      <Typography selectable>{entry.text}</Typography>
    </>
  );
}
