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
  ScreenScrollView,
} from '../../../components/ui';
import { FormBytesField } from '../../../components/value/BytesField';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { ErrorInfo } from '../../../lib/errors';
import { JSON_TYPE } from '../../../lib/keys/keyType';
import { hasInput, type NewKeyValues } from '../newKeyForm';
import { ElementRows } from './ElementRows';
import { JsonField } from './JsonField';
import { TypePicker } from './TypePicker';

interface NewKeyFormProps {
  values: NewKeyValues;
  isSaving: boolean;
  isCreated: boolean;
  saveError: ErrorInfo | undefined;
}

export function NewKeyForm({
  values,
  isSaving,
  isCreated,
  saveError,
}: NewKeyFormProps) {
  const { t } = useTranslation(['value', 'common']);
  const navigation = useNavigation();
  const form = useForm<NewKeyValues>();
  const { canWrite } = useWriteGuard();
  const nameInput = useRef<TextInputInstance>(null);
  const ttl = useField<string>('ttl', { parse: (text) => text });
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
        {type === 'string' && (
          <Card>
            <FormBytesField name="text" label={t('label')} multiline />
          </Card>
        )}
        {type === JSON_TYPE && <JsonField />}
        {type !== 'string' && type !== JSON_TYPE && (
          <ElementRows type={type} rows={values.rows} />
        )}
        <Card>
          <TtlField
            value={ttl.input.value}
            onChangeText={ttl.input.onChange}
            error={ttlError}
          />
        </Card>
      </ScreenScrollView>
      <BottomBar isNarrow>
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
