import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

export interface TextControllerProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Returns the input props that bind a text input to the form field `name`. */
export function useTextController<Values extends FieldValues, Output>({
  control,
  name,
}: TextControllerProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    errorMessage: fieldState.error?.message,
  };
}
