import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { BillingLine, Invoice } from '@/domain/billing';

import { Notice } from '@/components/molecules';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { items: (BillingLine | Invoice)[] };

const PROVIDER_DETAILS = ['providerAddress', 'taxNumber', 'iban'] as const;

/** Links to the details without which the items' invoices stay drafts. */
export function MissingDetailsNotices({ items }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const detailNames = PROVIDER_DETAILS.filter((detail) =>
    items.some((item) => item.missingDetails.includes(detail)),
  ).map((detail) => t(`billing.missing.details.${detail}`));
  const officeNames = new Set(
    items
      .filter((item) => item.missingDetails.includes('welfareOfficeAddress'))
      .map((item) => item.welfareOffice),
  );

  return (
    <>
      {detailNames.length > 0 && (
        <Notice
          action={{
            label: t('billing.missing.providerAction'),
            onPress: () => navigation.navigate('ProviderDetails'),
          }}
          message={t('billing.missing.provider', { details: detailNames.join(', ') })}
          tone="warning"
        />
      )}
      {officeNames.size > 0 && (
        <Notice
          action={{
            label: t('billing.missing.officeAction'),
            onPress: () => navigation.navigate('WelfareOffices'),
          }}
          message={t('billing.missing.office', { offices: [...officeNames].join(', ') })}
          tone="warning"
        />
      )}
    </>
  );
}
