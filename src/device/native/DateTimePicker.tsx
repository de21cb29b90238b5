import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime, Settings } from 'luxon';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';

import { Button } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { useTheme } from '@/context/theme';

import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A date without a clock change, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2001-01-15';
const MONDAY = 1;

function buildPickerOptions({ maximumDate, mode, value }: DateTimePickerProps) {
  return {
    maximumDate: maximumDate ? DateTime.fromISO(maximumDate).endOf('day').toJSDate() : undefined,
    mode,
    timeZoneName: Settings.defaultZone.name,
    value: DateTime.fromISO(mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value).toJSDate(),
  };
}

function formatValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode]);
}

async function dismissAndroidDialog(mode: DateTimePickerProps['mode']): Promise<void> {
  try {
    await DateTimePickerAndroid.dismiss(mode);
  } catch {
    // A stopped activity rejects the dismissal, and the dialog would stay above the lock screen.
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      void dismissAndroidDialog(mode);
    });
  }
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, onCancel, onConfirm } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      firstDayOfWeek: MONDAY,
      is24Hour: true,
      onDismiss: onCancel,
      onError: onCancel,
      onValueChange: (_, date) => onConfirm(formatValue(date, mode)),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void dismissAndroidDialog(mode);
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

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}
