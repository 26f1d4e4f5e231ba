import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInputInstance } from 'react-native';
import { TtlField } from '../../../components/keyDetail/TtlField';
import {
  BottomBar,
  Button,
  Card,
  ErrorNotice,
  FieldError,
  ScreenScrollView,
} from '../../../components/ui';
import {
  BytesField,
  FormBytesField,
} from '../../../components/value/BytesField';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { ErrorInfo } from '../../../lib/errors';
import { JSON_TYPE } from '../../../lib/keys/keyType';
import { hasInput, type NewKeyValues } from '../newKeyForm';
import { ElementRows } from './ElementRows';
import { JsonField } from './JsonField';
import { TypePicker } from './TypePicker';

interface NewKeyFormProps {
  values: NewKeyValues;
  submitFailed: boolean;
  hasValidationErrors: boolean;
  isSaving: boolean;
  isCreated: boolean;
  saveError: ErrorInfo | undefined;
}

export function NewKeyForm({
  values,
  submitFailed,
  hasValidationErrors,
  isSaving,
  isCreated,
  saveError,
}: NewKeyFormProps) {
  const { t } = useTranslation(['value', 'common']);
  const navigation = useNavigation();
  const form = useForm<NewKeyValues>();
  const canWrite = useCanWrite();
  const nameInput = useRef<TextInputInstance>(null);
  const ttl = useField<string>('ttl', { parse: (text: string) => text });
  const ttlError = ttl.meta.error as string | undefined;
  const { type, name } = values;

  useUnsavedChanges(!isCreated && hasInput(values));
  useEffect(() => {
    if (isCreated) navigation.goBack();
  }, [isCreated, navigation]);

  async function submitForm() {
    Keyboard.dismiss();
    await form.submit();
    // Focusing scrolls the name, and so its error, into view.
    const { errors, submitErrors } = form.getState();
    if (errors?.name || submitErrors?.name) nameInput.current?.focus();
  }

  return (
    <>
      <ScreenScrollView isNarrow>
        <Card>
          <FormBytesField
            ref={nameInput}
            name="name"
            label={t('newKey.name')}
            placeholder={t('newKey.namePlaceholder')}
            hint={
              name.text === name.text.trim()
                ? undefined
                : t('newKey.nameHasSpace')
            }
          />
          <TypePicker />
        </Card>
        {/* These inputs come and go with the type, and `useField` resets its value on each mount. */}
        {type === 'string' && (
          <Card>
            <BytesField
              multiline
              label={t('label')}
              value={values.text}
              onChange={(text) => form.change('text', text)}
            />
          </Card>
        )}
        {type === JSON_TYPE && (
          <JsonField
            text={values.json}
            onChangeText={(json) => form.change('json', json)}
            isSubmitted={submitFailed}
          />
        )}
        {type !== 'string' && type !== JSON_TYPE && (
          <ElementRows
            type={type}
            rows={values.rows}
            onChange={(rows) => form.change('rows', rows)}
            showsErrors={submitFailed}
          />
        )}
        <Card>
          <TtlField
            value={ttl.input.value}
            onChangeText={ttl.input.onChange}
            error={ttlError}
            onSubmit={canWrite && !isSaving ? submitForm : undefined}
          />
        </Card>
      </ScreenScrollView>
      <BottomBar isNarrow>
        {submitFailed && hasValidationErrors && (
          <FieldError message={t('newKey.invalid')} />
        )}
        {saveError && <ErrorNotice error={saveError} />}
        <Button
          label={t('common:save')}
          isDisabled={!canWrite}
          isLoading={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
    </>
  );
}
