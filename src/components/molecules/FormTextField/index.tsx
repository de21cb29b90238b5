import type { ComponentProps, ReactNode } from 'react';

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField } from '../TextField';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof TextField> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to react-hook-form, which focuses it when it holds the first error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      errorCode={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      value={value}
      {...fieldProps}
    />
  );
}
