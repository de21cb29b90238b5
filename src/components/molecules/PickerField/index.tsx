import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/atoms';

import { Field, type FieldProps } from '../Field';

type Props = FieldProps & { icon?: LucideIcon; onPress: () => void; valueText: string | undefined };

/** A field that shows a value and opens a picker. */
export function PickerField({
  icon = ChevronDown,
  onPress,
  valueText,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const displayText = valueText ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayText}`}
        onPress={() => onPress()}
        style={styles.control}
      >
        <Typography color={valueText ? 'text' : 'muted'}>{displayText}</Typography>
        <Icon glyph={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'space-between',
    minHeight: 49,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
});
