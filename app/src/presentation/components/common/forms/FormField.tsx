import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import Field, { type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Parsed> extends Omit<FieldProps, 'value' | 'onChangeText' | 'error'> {
  readonly control: Control<Typed, unknown, Parsed>;
  readonly name: FieldPath<Typed>;
}

/** A Field bound to a form made by `useZodForm`. */
export default function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
