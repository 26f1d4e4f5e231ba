import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { type ByteString, encodeUtf8 } from '../../lib/bytes/byteString';
import {
  toEditableText,
  toExportText,
  tryParseEditableText,
} from '../../lib/bytes/escapedText';
import { isEditableScalar } from '../../lib/decoders/editScalar';
import type { ScalarInput } from '../../lib/decoders/ScalarInput';
import { joinPath, previewLabel } from '../../lib/decoders/tree/formatTree';
import {
  createScalar,
  isNull,
  type ValueNode,
} from '../../lib/decoders/tree/ValueNode';
import { findParseError } from '../../lib/describeError';
import type { ErrorInfo } from '../../lib/errors';
import { formatDateTime } from '../../lib/format';
import { findUnixTimeMs } from '../../lib/viewer/unixTime';
import {
  Button,
  ErrorNotice,
  IconButton,
  markCode,
  SegmentedControl,
  SheetLayout,
  TextField,
} from '../ui';
import { useCopy } from '../useCopy';
import { BytesField } from './BytesField';

const MAX_SCALAR_BYTE_COUNT = 64 * 1024;
const MAX_SINGLE_LINE_LENGTH = 36;
const CHOICES = ['string', 'number', 'true', 'false', 'null'] as const;

type Choice = (typeof CHOICES)[number];

export function canEditInSheet(node: ValueNode): boolean {
  return isEditableScalar(node) && node.text.length <= MAX_SCALAR_BYTE_COUNT;
}

function getChoice(node: ValueNode): Choice {
  if (node.kind === 'number') return 'number';
  if (node.kind !== 'literal') return 'string';
  if (isNull(node)) return 'null';
  return node.text === 'true' ? 'true' : 'false';
}

interface ScalarFormProps {
  path: readonly ByteString[];
  /** Undefined to add a property, whose name the form then asks for. */
  node?: ValueNode;
  /** Throws if the format cannot hold `input`. */
  validate: (input: ScalarInput) => unknown;
  isPending?: boolean;
  error?: ErrorInfo;
  onSave: (input: ScalarInput, name: ByteString) => unknown;
  onCancel: () => void;
  /** Further actions, above the buttons. */
  children?: ReactNode;
}

/** The content of the sheet that changes one scalar of a tree. */
export function ScalarForm({
  path,
  node: existingNode,
  validate,
  isPending,
  error,
  onSave,
  onCancel,
  children,
}: ScalarFormProps) {
  const { t } = useTranslation(['value', 'common']);
  const copy = useCopy();
  const node = existingNode ?? createScalar('string', '');
  const [name, setName] = useState('');
  const isMultiline =
    node.text.length > MAX_SINGLE_LINE_LENGTH || node.text.includes('\n');
  const [choice, setChoice] = useState(() => getChoice(node));
  const [text, setText] = useState(() =>
    node.kind === 'literal'
      ? { text: '', isEscaped: false }
      : toEditableText(node.text, { isMultiline }),
  );
  const [inputError, setInputError] = useState<string>();

  const bytes = tryParseEditableText(text);
  const hasText = choice === 'string' || choice === 'number';
  const isChanged =
    choice !== getChoice(node) || (hasText && bytes !== node.text);
  const canSave = existingNode ? isChanged : name !== '';
  useUnsavedChanges(isChanged || name !== '');

  function getInput(): ScalarInput | undefined {
    if (choice === 'number') return { type: 'number', text: text.text };
    if (choice === 'null') return { type: 'null' };
    if (choice !== 'string')
      return { type: 'boolean', isTrue: choice === 'true' };
    return bytes === undefined ? undefined : { type: 'string', bytes };
  }

  function submitInput() {
    const input = getInput();
    if (!input || !canSave) return undefined;
    const message = findParseError(() => validate(input));
    setInputError(message);
    return message === undefined && onSave(input, encodeUtf8(name));
  }

  const timeMs = findUnixTimeMs(text.text, Date.now());
  const fieldProps = {
    label: t('label'),
    isLabelHidden: existingNode !== undefined,
    editable: !isPending,
    error: inputError,
    hint: timeMs === undefined ? undefined : formatDateTime(timeMs),
    trailing: existingNode && (
      <IconButton
        icon={Copy}
        size={16}
        color="secondaryText"
        label={t('export.copy')}
        onPress={() => copy(toExportText(bytes ?? node.text))}
      />
    ),
  };

  return (
    <SheetLayout
      title={t(existingNode ? 'scalar.title' : 'property.add')}
      message={path.length ? markCode(previewLabel(joinPath(path))) : undefined}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            isDisabled={isPending}
            onPress={onCancel}
          />
          <Button
            label={t('common:save')}
            isDisabled={!canSave}
            isLoading={isPending}
            onPress={submitInput}
          />
        </>
      }
    >
      {!existingNode && (
        <TextField
          isData
          label={t('property.name')}
          editable={!isPending}
          value={name}
          onChangeText={setName}
        />
      )}
      <SegmentedControl
        options={CHOICES.map((value) => ({
          value,
          label: t(`scalar.choices.${value}`),
        }))}
        value={choice}
        isDisabled={isPending}
        onChange={(nextChoice) => {
          setChoice(nextChoice);
          setInputError(undefined);
        }}
      />
      {choice === 'string' && (
        <BytesField
          {...fieldProps}
          multiline={isMultiline}
          value={text}
          onChange={setText}
        />
      )}
      {choice === 'number' && (
        <TextField
          {...fieldProps}
          isData
          keyboardType="numbers-and-punctuation"
          value={text.text}
          onChangeText={(typed) => setText({ text: typed, isEscaped: false })}
          onSubmit={submitInput}
        />
      )}
      {error && <ErrorNotice error={error} />}
      {children}
    </SheetLayout>
  );
}
