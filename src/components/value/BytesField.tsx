import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { EditableText } from '../../lib/bytes/escapedText';
import { getFieldError, TextField, type TextFieldProps } from '../ui';
import { EscapeToggle, validateEscapes } from './EscapeToggle';

interface BytesFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: EditableText;
  onChange: (value: EditableText) => void;
}

/** A field for any bytes. Read its value with `tryParseEditableText`. */
export function BytesField({
  value,
  onChange,
  error,
  hint,
  trailing,
  ...fieldProps
}: BytesFieldProps) {
  const { t } = useTranslation('value');
  return (
    <TextField
      {...fieldProps}
      isData
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text })}
      error={validateEscapes(value) ?? error}
      hint={hint ?? (value.isEscaped ? t('escaping.hint') : undefined)}
      trailing={
        <>
          <EscapeToggle
            value={value}
            onChange={onChange}
            isMultiline={fieldProps.multiline}
          />
          {trailing}
        </>
      }
    />
  );
}

interface FormBytesFieldProps extends Omit<
  BytesFieldProps,
  'value' | 'onChange'
> {
  name: string;
}

/** For a form value of type `EditableText`. Shows the form's errors after a submit. */
export function FormBytesField({ name, error, ...props }: FormBytesFieldProps) {
  const { input, meta } = useField<EditableText>(name);
  const formError = getFieldError(meta, meta.submitFailed);
  return (
    <BytesField
      {...props}
      value={input.value}
      onChange={input.onChange}
      error={error ?? formError}
    />
  );
}
