import type { ReactNode } from 'react';

import { Avatar, Row, Typography } from '@/components/atoms';

type Props = { name: string | undefined };

/** Names the member whose data a screen shows. Renders nothing without a name. */
export function MemberLabel({ name }: Props): ReactNode {
  if (!name) {
    return null;
  }
  return (
    <Row>
      <Avatar name={name} />
      <Typography variant="strong">{name}</Typography>
    </Row>
  );
}
