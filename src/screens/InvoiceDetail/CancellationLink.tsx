import type { ReactNode } from 'react';

import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '@/domain/billing';

import { IconTile } from '@/components/atoms';
import { CardList, ListRow } from '@/components/molecules';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { invoice: InvoiceDetail };

/** Leads from a cancelled invoice to its cancellation, and back. */
export function CancellationLink({
  invoice: { cancellationReason, kind, relatedInvoice },
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    relatedInvoice && (
      <CardList>
        <ListRow
          leading={<IconTile icon={Undo2} />}
          onPress={() => navigation.push('InvoiceDetail', { invoiceId: relatedInvoice.id })}
          subtitle={cancellationReason ?? undefined}
          title={t(`invoices.cancel.links.${kind}`, { number: relatedInvoice.number })}
        />
      </CardList>
    )
  );
}
