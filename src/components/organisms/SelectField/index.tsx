import { type ReactNode, useState } from 'react';

import { type FieldProps, PickerField } from '@/components/molecules';

import { type Option, OptionSheet } from '../OptionSheet';

type Props<Value extends string> = FieldProps & {
  onChange: (value: Value) => void;
  options: Option<Value>[];
  value: Value;
};

export function SelectField<Value extends string>({
  onChange,
  options,
  value,
  ...fieldProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        onPress={() => setIsOpen(true)}
        valueText={options.find((option) => option.value === value)?.label}
      />
      {isOpen && (
        <OptionSheet
          onClose={() => setIsOpen(false)}
          onSelect={(nextValue) => {
            setIsOpen(false);
            if (nextValue !== value) {
              onChange(nextValue);
            }
          }}
          options={options}
          selectedValues={[value]}
          title={fieldProps.label}
        />
      )}
    </>
  );
}
