import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useReadClipboard } from '../../hooks/useReadClipboard';
import { decodeUtf8 } from '../../lib/bytes/byteString';
import { pickFileContent } from '../../lib/files/pickFileContent';
import { estimateDecryptionTime } from '../../lib/tunnel/credentials/estimateDecryptionTime';
import { createStyles, radius, spacing, typography } from '../../theme';
import {
  FieldError,
  Icon,
  IconButton,
  markCode,
  showErrorToast,
  Text,
} from '../ui';
import { ConnectionField } from './ConnectionField';
import { useFormValues } from './ConnectionForm';

const CERTIFICATE_HEADER = '-----BEGIN CERTIFICATE-----';
/** Holds a bundle of every public CA. */
const MAX_FILE_BYTE_COUNT = 500_000;
/** A text input lays out all of its text, so a longer bundle is summarized. */
const MAX_SHOWN_LENGTH = 20_000;

const PLACEHOLDERS = {
  tlsCa: CERTIFICATE_HEADER,
  tlsClientCertificate: CERTIFICATE_HEADER,
  tlsClientKey: '-----BEGIN PRIVATE KEY-----',
  sshPrivateKey: '-----BEGIN OPENSSH PRIVATE KEY-----',
};

type PemFieldName = keyof typeof PLACEHOLDERS;

function usePemField(name: PemFieldName) {
  const { input, meta } = useField<string>(name);
  const isSaved = input.value !== '' && meta.pristine === true;
  return {
    text: input.value,
    isSaved,
    submitError: meta.submitError as unknown,
  };
}

/** Fill a blank field from the clipboard or from a file. */
function SourceButtons({ name }: { name: PemFieldName }) {
  const { t } = useTranslation('connections');
  const form = useForm();
  const { files } = useServices();
  const readClipboard = useReadClipboard();
  const label = t(`fields.${name}`);

  const readFile = async () => {
    const content = await pickFileContent(files, MAX_FILE_BYTE_COUNT);
    return content && decodeUtf8(content);
  };
  const fillField = (readText: () => Promise<string | undefined>) =>
    readText().then((text) => form.change(name, text ?? ''), showErrorToast);

  return (
    <>
      <IconButton
        icon={FolderOpen}
        label={t('editor.chooseFileFor', { label })}
        size={18}
        color="accentText"
        onPress={() => fillField(readFile)}
      />
      <IconButton
        icon={ClipboardPaste}
        label={t('editor.pasteInto', { label })}
        size={18}
        color="accentText"
        onPress={() => fillField(readClipboard)}
      />
    </>
  );
}

/** Saved text is summarized instead of shown, since keys are stored decrypted. */
export function PemField({
  name,
  hint,
}: {
  name: PemFieldName;
  hint?: string;
}) {
  const { t } = useTranslation('connections');
  const styles = useStyles();
  const form = useForm();
  const path = useFormValues().missingFiles?.[name];
  const { text, isSaved, submitError } = usePemField(name);
  const label = t(`fields.${name}`);

  const actionButton =
    text === '' ? (
      <SourceButtons name={name} />
    ) : (
      <IconButton
        icon={X}
        label={t('editor.remove', { label })}
        size={18}
        color="secondaryText"
        onPress={() => form.change(name, '')}
      />
    );

  const count = text.split(CERTIFICATE_HEADER).length - 1;
  const isBundle = count > 0 && text.length > MAX_SHOWN_LENGTH;
  if (!isSaved && !isBundle) {
    return (
      <ConnectionField
        name={name}
        isData
        multiline
        hint={
          path && text === ''
            ? t('editor.missingFile', { path: markCode(path) })
            : hint
        }
        placeholder={PLACEHOLDERS[name]}
        inputStyle={styles.input}
        trailing={<View style={styles.action}>{actionButton}</View>}
      />
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <View style={styles.summary}>
        <Icon icon={count > 0 ? FileBadge : KeyRound} color="successText" />
        <Text style={styles.summaryText}>
          {count > 0
            ? t('editor.certificateCount', { count })
            : t('editor.keySaved')}
        </Text>
        {actionButton}
      </View>
      {typeof submitError === 'string' && <FieldError message={submitError} />}
    </View>
  );
}

const PASSPHRASE_FIELDS = {
  tlsClientKey: 'tlsClientKeyPassphrase',
  sshPrivateKey: 'sshPassphrase',
} as const;

/** A private key and, until the key is saved, its passphrase. */
export function PrivateKeyFields({
  name,
}: {
  name: keyof typeof PASSPHRASE_FIELDS;
}) {
  const { t } = useTranslation(['connections', 'transport']);
  const { text, isSaved } = usePemField(name);
  const seconds = estimateDecryptionTime(text);
  return (
    <>
      <PemField name={name} />
      {!isSaved && (
        <ConnectionField
          name={PASSPHRASE_FIELDS[name]}
          isSecret
          placeholder={t('editor.passphrasePlaceholder')}
          hint={
            seconds > 1 ? t('transport:decryptionTime', { seconds }) : undefined
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    height: 88,
    minHeight: 88,
    paddingRight: 0,
    fontSize: typography.dataSmall.fontSize,
  },
  action: { alignSelf: 'flex-start' },
  field: { gap: 6 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  summaryText: { flex: 1 },
}));
