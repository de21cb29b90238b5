import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { PickerField, Sheet } from '@/components/molecules';
import { OptionSheet, QueryFallback } from '@/components/organisms';
import { useWelfareOffices } from '@/hooks/organisation/useWelfareOffices';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { WelfareOfficeSheet } from './WelfareOfficeSheet';

type Props = { errorCode?: string; onChange: (welfareOfficeId: string) => void; value: string };

/** Picks a welfare office, or adds one without leaving the surrounding form. */
export function WelfareOfficeField({ errorCode, onChange, value }: Props): ReactNode {
  const { t } = useTranslation();
  const { cases } = useWorkingSet();
  const query = useWelfareOffices();
  const [openSheet, setOpenSheet] = useState<'form' | 'picker'>();
  const offices = query.data;
  const label = t('organisation.offices.field');
  // The cached cases name their offices before the list has loaded.
  const selectedName =
    offices?.find(({ id }) => id === value)?.name ??
    cases.find(({ welfareOfficeId }) => welfareOfficeId === value)?.welfareOffice;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <>
      <PickerField
        errorCode={errorCode}
        label={label}
        onPress={() => setOpenSheet(offices?.length === 0 ? 'form' : 'picker')}
        valueText={selectedName}
      />
      {openSheet === 'picker' && !offices && (
        <Sheet onClose={closeSheet} title={label}>
          <QueryFallback query={query} />
        </Sheet>
      )}
      {openSheet === 'picker' && offices && (
        <OptionSheet
          footer={
            <Button
              icon={Plus}
              label={t('organisation.offices.add')}
              onPress={() => setOpenSheet('form')}
              variant="soft"
            />
          }
          onClose={closeSheet}
          onSelect={(officeId) => {
            closeSheet();
            onChange(officeId);
          }}
          options={offices.map(({ id, name }) => ({ label: name, value: id }))}
          selectedValues={[value]}
          title={label}
        />
      )}
      {openSheet === 'form' && <WelfareOfficeSheet onClose={closeSheet} onSaved={onChange} />}
    </>
  );
}
