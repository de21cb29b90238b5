import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { useAppStatusListener, useDevice } from '@/context/device';
import { getCurrentDate } from '@/domain/calendar';
import { formatDate } from '@/i18n/format';

import type { FieldProps } from '../Field';

import { PickerField } from '../PickerField';

type Props = FieldProps & {
  maximumDate?: string;
  mode: 'date' | 'time';
  onChange: (value: string) => void;
  /** `YYYY-MM-DD` or `HH:mm`; empty if nothing is chosen yet. */
  value: string;
};

export function DateTimeField({
  maximumDate,
  mode,
  onChange,
  value,
  ...fieldProps
}: Props): ReactNode {
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  // Android's picker is a system dialog, which would stay above the lock screen.
  useAppStatusListener((status) => {
    if (status === 'background') {
      setIsOpen(false);
    }
  });

  const valueText = value && isDate ? formatDate(value) : value;
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
        valueText={valueText || undefined}
      />
      {isOpen && (
        <DateTimePicker
          label={fieldProps.label}
          maximumDate={maximumDate}
          mode={mode}
          onCancel={() => setIsOpen(false)}
          onConfirm={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
          value={value || (isDate ? getCurrentDate() : '09:00')}
        />
      )}
    </>
  );
}
