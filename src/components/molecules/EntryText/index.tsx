import type { ReactNode } from 'react';

import type { Entry } from '@/domain/types';

import { Row, Typography } from '@/components/atoms';

import { ConfidentialPill } from '../ConfidentialPill';

type Props = { entry: Pick<Entry, 'confidential' | 'text'> };

/** The complete text of an entry or revision, marked if it is confidential. */
export function EntryText({ entry }: Props): ReactNode {
  return (
    <>
      {entry.confidential && (
        <Row>
          <ConfidentialPill />
        </Row>
      )}
      <Typography selectable>{entry.text}</Typography>
    </>
  );
}
