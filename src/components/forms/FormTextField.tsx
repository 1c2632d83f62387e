import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useTextController, type TextControllerProps } from './useTextController';

/** A `TextField` that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextControllerProps<Values, Output> & TextFieldProps) {
  const inputProps = useTextController({ control, name });
  return <TextField {...fieldProps} {...inputProps} />;
}
