import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { textVariants } from '@/assets/theme';
import { Button } from '@/components/atoms';
import { Field, PickerField, Sheet } from '@/components/molecules';
import { useAppStatus } from '@/context/device';
import { useTheme } from '@/context/theme';
import { HELP_TYPES } from '@/domain/caseForm';

import type { CaseFormControl } from './formValues';

type Props = { control: CaseFormControl };

/** The picker is a wheel on iOS, shown in a sheet, and a field with its own dialog on Android. */
export function HelpTypeField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const appStatus = useAppStatus();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { onChange, value },
    fieldState,
  } = useController({ control, name: 'helpType' });
  const label = t('cases.fields.helpType');
  const errorCode = fieldState.error?.message;
  const options = HELP_TYPES.map((type) => ({ label: t(`cases.helpTypes.${type}`), value: type }));

  const picker = (
    <Picker
      accessibilityLabel={label}
      dropdownIconColor={colors.muted}
      itemStyle={[styles.text, { color: colors.text }]}
      numberOfLines={2}
      onValueChange={(helpType) => onChange(helpType)}
      prompt={label}
      selectedValue={value}
      style={[styles.picker, styles.text, { backgroundColor: colors.surface, color: colors.text }]}
    >
      <Picker.Item label={t('common.choose')} value="" />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    return (
      <>
        <PickerField
          errorCode={errorCode}
          label={label}
          onPress={() => setIsOpen(true)}
          valueText={options.find((option) => option.value === value)?.label}
        />
        {isOpen && (
          <Sheet onClose={() => setIsOpen(false)} title={label}>
            {picker}
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          </Sheet>
        )}
      </>
    );
  }
  // Unmounting dismisses the picker's system dialog, which would stay above the lock screen.
  return (
    <Field errorCode={errorCode} label={label}>
      {appStatus !== 'background' && picker}
    </Field>
  );
}

const { fontFamily, fontSize } = textVariants.body;

const styles = StyleSheet.create({
  picker: { borderRadius: 12, borderWidth: 0, marginHorizontal: 10, minHeight: 49 },
  text: { fontFamily, fontSize },
});
