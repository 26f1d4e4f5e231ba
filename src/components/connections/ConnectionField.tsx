import { useTranslation } from 'react-i18next';
import type { FieldName } from '../../lib/connectionList/connectionForm';
import { FormTextField, type TextFieldProps } from '../ui';
import { useFormHandles } from './ConnectionForm';

export type LabeledFieldName = Exclude<
  FieldName,
  | 'color'
  | 'missingFiles'
  | 'sshAuth'
  | 'sshHostKeyFingerprint'
  | 'sshHostKeyAddress'
>;

export interface ConnectionFieldProps extends Omit<
  TextFieldProps,
  'label' | 'value' | 'ref'
> {
  name: LabeledFieldName;
}

export function ConnectionField({ name, ...props }: ConnectionFieldProps) {
  const { t } = useTranslation('connections');
  const { inputs, submitRef } = useFormHandles();
  return (
    <FormTextField
      onSubmit={() => submitRef.current?.()}
      {...props}
      name={name}
      label={t(`fields.${name}`)}
      ref={(input) => void inputs.set(name, input)}
    />
  );
}
