import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  SheetLayout,
  showToast,
  TextField,
} from '../../../components/ui';
import { useWrite } from '../../../components/write/useWrite';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { encodeUtf8 } from '../../../lib/bytes/byteString';
import {
  parseEditableText,
  toEditableText,
} from '../../../lib/bytes/escapedText';
import {
  type Endpoint,
  formatEndpoint,
} from '../../../lib/connection/Connector';
import {
  type ConfigParameter,
  createParameter,
  setParameter,
} from '../../../lib/server/configuration';
import { FieldTable } from '../components/FieldTable';

interface ConfigSheetProps {
  parameter: ConfigParameter;
  /** The node that the parameter belongs to. */
  endpoint: Endpoint;
  onClose: () => void;
}

export function ConfigSheet({
  parameter,
  endpoint,
  onClose,
}: ConfigSheetProps) {
  const { t } = useTranslation(['config', 'common']);
  const isCluster = useIsCluster();
  const canWrite = useCanWrite();
  const { submitWrite, isPending, error: writeError } = useWrite();
  const { name, isSecret, displayValue } = parameter;
  const original = toEditableText(parameter.value);
  const [text, setText] = useState(original.text);
  const isDirty = text !== original.text;
  useUnsavedChanges(isDirty);
  // The field of a secret starts empty, and saving it empty removes the secret.
  const canSave = canWrite && (isDirty || (isSecret && displayValue !== ''));

  const save = useAsyncAction(async () => {
    const value = parseEditableText({
      ...original,
      text: isSecret ? text : text.trim(),
    });
    const newDisplayValue = createParameter(name, value).displayValue;
    const request = {
      title: t('confirmTitle', { name }),
      message: isCluster
        ? t('confirmMessageNode', { address: formatEndpoint(endpoint) })
        : t('confirmMessage'),
      content: (
        <Card>
          <FieldTable
            fields={[
              [t('from'), displayValue || t('emptyValue')],
              [t('to'), newDisplayValue || t('emptyValue')],
            ]}
          />
        </Card>
      ),
      confirmLabel: t('confirm'),
      changeTitle: t('changeTitle'),
      alwaysConfirm: true,
    };
    const { status } = await submitWrite(request, (writer) => {
      // A secret is recorded as it is displayed: masked.
      const before = encodeUtf8(displayValue);
      writer.record({
        subject: name,
        before,
        after: encodeUtf8(newDisplayValue),
      });
      return setParameter(writer, endpoint, name, value);
    });
    if (status !== 'applied') return;
    showToast({ tone: 'success', message: t('saved', { name }) });
    onClose();
  });
  const error = save.error ?? writeError;

  return (
    <SheetLayout
      icon={SlidersHorizontal}
      title={name}
      message={t('editMessage')}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onClose}
          />
          <Button
            label={t('common:save')}
            isDisabled={!canSave}
            isLoading={isPending}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <TextField
        isData
        isSecret={isSecret}
        label={t('value')}
        hint={isSecret ? t('secretHint') : undefined}
        value={text}
        onChangeText={setText}
        onSubmit={() => canSave && save.run()}
      />
      {error && <ErrorNotice error={error} />}
    </SheetLayout>
  );
}
