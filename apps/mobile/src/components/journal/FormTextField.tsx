import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { TextFieldProps } from '../ui/controls/TextField';
import { SheetTextField } from '../ui/sheets/SheetTextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <SheetTextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
