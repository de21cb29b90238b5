import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime, Settings } from 'luxon';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { useTheme } from '@/context/theme';

import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function buildPickerOptions({ maximumDate, mode, value }: DateTimePickerProps) {
  return {
    maximumDate: maximumDate ? DateTime.fromISO(maximumDate).endOf('day').toJSDate() : undefined,
    mode,
    timeZoneName: Settings.defaultZone.name,
    value: DateTime.fromISO(value).toJSDate(),
  };
}

function formatValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode]);
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, onCancel, onConfirm } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      is24Hour: true,
      onDismiss: onCancel,
      onValueChange: (_, date) => onConfirm(formatValue(date, mode)),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { label, mode, onCancel, onConfirm } = props;
  const { i18n, t } = useTranslation();
  const { scheme } = useTheme();
  const [value, setValue] = useState(props.value);

  return (
    <Sheet onClose={onCancel} title={label}>
      <NativePicker
        {...buildPickerOptions({ ...props, value })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
        onValueChange={(_, date) => setValue(formatValue(date, mode))}
        themeVariant={scheme}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
