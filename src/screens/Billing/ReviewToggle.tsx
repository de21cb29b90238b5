import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { BillingLine } from '@/domain/billing';

import { Row, Toggle, Typography } from '@/components/atoms';
import { announceFailure } from '@/components/organisms';
import { useReviewLine } from '@/hooks/billing/useBillingLines';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

type Props = { line: BillingLine };

export function ReviewToggle({ line }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const reviewLine = useReviewLine();

  function setReviewed(reviewed: boolean): void {
    // Unlike a callback of `mutate`, the promise reports a refusal after the row has unmounted.
    reviewLine.mutateAsync({ ...line, reviewed }).catch(announceFailure);
  }

  return (
    <Row gap={10}>
      <Typography aria-hidden color="muted" variant="caption">
        {t(line.reviewed ? 'billing.reviewed' : 'billing.review')}
      </Typography>
      <Toggle
        disabled={!isConnected}
        label={t('billing.reviewCase', { name: line.caseName })}
        onChange={setReviewed}
        value={line.reviewed}
      />
    </Row>
  );
}
