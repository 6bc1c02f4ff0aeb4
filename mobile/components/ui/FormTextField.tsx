import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<TInput extends FieldValues, TOutput> extends TextFieldProps {
  control: Control<TInput, unknown, TOutput>;
  name: FieldPathByValue<TInput, string>;
}

/** A `TextField` bound to one string field of a form. */
export function FormTextField<TInput extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<TInput, TOutput>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
