import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { markCode, Screen } from '../../components/ui';
import { useChangeToast } from '../../components/write/useChangeToast';
import { useKeyEdit } from '../../components/write/useKeyEdit';
import { toPreviewText } from '../../lib/bytes/escapedText';
import { describeError } from '../../lib/describeError';
import { hasErrorCode } from '../../lib/errors';
import { planKeyCreation } from '../../lib/keys/createKey';
import { NewKeyForm } from './components/NewKeyForm';
import {
  createInitialValues,
  type NewKeyValues,
  toNewKey,
  validateNewKey,
} from './newKeyForm';

export function NewKeyScreen() {
  const { t } = useTranslation('value');
  const [initialValues] = useState(createInitialValues);
  const { runEdit, isPending, error, clearError } = useKeyEdit();
  const showChangeToast = useChangeToast();
  const [isCreated, setIsCreated] = useState(false);

  async function createKey(values: NewKeyValues) {
    const newKey = toNewKey(values);
    const outcome = await runEdit(planKeyCreation(newKey), {
      title: t('newKey.confirmTitle'),
      message: t('newKey.confirmMessage', {
        key: markCode(toPreviewText(newKey.key)),
      }),
      confirmLabel: t('newKey.confirmLabel'),
      changeTitle: t('newKey.title'),
    });
    if (outcome.status === 'applied') {
      showChangeToast(outcome.change, { message: t('newKey.created') });
      setIsCreated(true);
    }
    if (hasErrorCode(outcome.error, 'connection.keyExists')) {
      clearError();
      return { name: describeError(outcome.error).message };
    }
    return undefined;
  }

  return (
    <Screen>
      <SessionHeader title={t('newKey.title')} leading="back" />
      <Form
        initialValues={initialValues}
        validate={validateNewKey}
        onSubmit={createKey}
      >
        {({ values, submitFailed = false, hasValidationErrors = false }) => (
          <NewKeyForm
            values={values}
            submitFailed={submitFailed}
            hasValidationErrors={hasValidationErrors}
            isSaving={isPending}
            isCreated={isCreated}
            saveError={error}
          />
        )}
      </Form>
    </Screen>
  );
}
