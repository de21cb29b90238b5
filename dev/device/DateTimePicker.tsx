import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/device/types';

import { Button } from '@/components/atoms';
import { Sheet } from '@/components/molecules';

export function DateTimePicker({
  label,
  maximumDate,
  mode,
  onCancel,
  onConfirm,
  value,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet onClose={onCancel} title={label}>
      <input
        aria-label={label}
        className="picker-input"
        defaultValue={value}
        max={maximumDate}
        onChange={(event) => setPickedValue(event.target.value)}
        type={mode}
      />
      <Button
        disabled={pickedValue === ''}
        label={t('common.done')}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
