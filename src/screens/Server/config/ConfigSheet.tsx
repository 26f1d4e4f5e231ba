import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Notice,
  SheetLayout,
  showToast,
  TextField,
} from '../../../components/ui';
import { DifferenceCard } from '../../../components/value/DifferenceCard';
import { useWrite } from '../../../components/write/useWrite';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useSession } from '../../../hooks/useSession';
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
import { formatSize } from '../../../lib/format';
import {
  type ConfigParameter,
  createParameter,
  setParameter,
} from '../../../lib/server/configuration';
import { findLimitExcess } from '../../../lib/server/memoryLimit';
import {
  describeParameterValue,
  normalizeParameterValue,
  parseSizeValue,
} from '../../../lib/server/parameterUnits';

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
  const { t } = useTranslation(['config', 'common', 'value']);
  const session = useSession();
  const isCluster = useIsCluster();
  const canWrite = useCanWrite();
  const { submitWrite, error: writeError } = useWrite();
  const { name, isSecret, displayValue } = parameter;
  const original = toEditableText(parameter.value);
  const [text, setText] = useState(original.text);
  const isDirty = text !== original.text;
  useUnsavedChanges(isDirty);
  const typedValue = normalizeParameterValue(name, text);
  const readableText = describeParameterValue(name, typedValue);
  const valueHint = readableText === text ? undefined : readableText;
  // The field of a secret starts empty, and saving it empty removes the secret.
  const canSave = canWrite && (isDirty || (isSecret && displayValue !== ''));

  const describeValue = (value: string) => {
    const readableValue = describeParameterValue(name, value);
    const storedValue = value || t('emptyValue');
    return readableValue ? `${readableValue} (${storedValue})` : storedValue;
  };

  /** A `maxmemory` below the memory in use evicts keys, or stops writes, at once. */
  const fetchWarning = async () => {
    const maxBytes = parseSizeValue(typedValue);
    if (name !== 'maxmemory' || maxBytes === undefined) return undefined;
    const node = session.main.forNode(endpoint);
    const excess = await findLimitExcess(node, maxBytes);
    return (
      excess && {
        title: t('belowUsage.title', { size: formatSize(excess.countedBytes) }),
        message: t(`belowUsage.${excess.behavior}`),
      }
    );
  };

  const save = useAsyncAction(async () => {
    const value = parseEditableText({
      ...original,
      text: isSecret ? text : typedValue,
    });
    const newDisplayValue = createParameter(name, value).displayValue;
    const warning = await fetchWarning();
    const request = {
      title: t('confirmTitle', { name }),
      message: isCluster
        ? t('confirmMessageNode', { address: formatEndpoint(endpoint) })
        : t('confirmMessage'),
      content: (
        <>
          <DifferenceCard
            difference={{
              before: [{ text: describeValue(displayValue), isChanged: true }],
              after: [
                { text: describeValue(newDisplayValue), isChanged: true },
              ],
            }}
            labels={{
              before: t('value:change.before'),
              after: t('value:change.after'),
            }}
          />
          {warning && <Notice tone="danger" {...warning} />}
        </>
      ),
      confirmLabel: t(warning ? 'confirmAnyway' : 'confirm'),
      isDestructive: warning !== undefined,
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
            isLoading={save.isPending}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <TextField
        isData
        isSecret={isSecret}
        label={t('value')}
        hint={isSecret ? t('secretHint') : valueHint}
        value={text}
        onChangeText={setText}
        onSubmit={() => canSave && save.run()}
      />
      {error && <ErrorNotice error={error} />}
    </SheetLayout>
  );
}
