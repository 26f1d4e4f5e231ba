import { type FieldRenderProps, useField } from 'react-final-form';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

/** Replaces react-final-form's default, which turns an empty string into undefined. */
function parseText(text: string): string {
  return text;
}

/** The validation error if `showsValidation`, or else a submit error that no edit has outdated. */
export function getFieldError(
  meta: FieldRenderProps['meta'],
  showsValidation = false,
): string | undefined {
  const validationError: unknown = showsValidation && meta.error;
  const submitError: unknown = !meta.dirtySinceLastSubmit && meta.submitError;
  return [validationError, submitError].find(
    (message) => typeof message === 'string',
  );
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: string;
}

/** Shows a validation error once the field was left or the form was submitted. */
export function FormTextField({
  name,
  error,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps) {
  const { input, meta } = useField<string>(name, { parse: parseText });
  const formError = getFieldError(meta, meta.touched);
  return (
    <TextField
      {...props}
      value={input.value}
      error={error ?? formError}
      onChangeText={(text) => {
        input.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        input.onBlur();
        onBlur?.(event);
      }}
    />
  );
}

interface FormSwitchRowProps extends Omit<
  SwitchRowProps,
  'value' | 'onValueChange'
> {
  name: string;
}

export function FormSwitchRow({ name, ...props }: FormSwitchRowProps) {
  const { input } = useField<boolean | ''>(name);
  return (
    <SwitchRow
      {...props}
      value={input.value === true}
      onValueChange={input.onChange}
    />
  );
}
