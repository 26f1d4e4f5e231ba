import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileBadge from 'lucide-react-native/icons/file-badge';
import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReadClipboard } from '../../hooks/useReadClipboard';
import { createStyles, radius, spacing, typography } from '../../theme';
import { FieldError, Icon, IconButton, showErrorToast, Text } from '../ui';
import { ConnectionField } from './ConnectionField';

const CERTIFICATE_HEADER = '-----BEGIN CERTIFICATE-----';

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
  const readClipboard = useReadClipboard();
  const { text, isSaved, submitError } = usePemField(name);
  const label = t(`fields.${name}`);

  const actionButton =
    text === '' ? (
      <IconButton
        icon={ClipboardPaste}
        label={t('editor.pasteInto', { label })}
        size={18}
        color="accentText"
        onPress={() =>
          readClipboard().then(
            (pasted) => form.change(name, pasted),
            showErrorToast,
          )
        }
      />
    ) : (
      <IconButton
        icon={X}
        label={t('editor.remove', { label })}
        size={18}
        color="secondaryText"
        onPress={() => form.change(name, '')}
      />
    );

  if (!isSaved) {
    return (
      <ConnectionField
        name={name}
        isData
        multiline
        hint={hint}
        placeholder={PLACEHOLDERS[name]}
        inputStyle={styles.input}
        trailing={<View style={styles.action}>{actionButton}</View>}
      />
    );
  }

  const count = text.split(CERTIFICATE_HEADER).length - 1;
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
  const { t } = useTranslation('connections');
  const { isSaved } = usePemField(name);
  return (
    <>
      <PemField name={name} />
      {!isSaved && (
        <ConnectionField
          name={PASSPHRASE_FIELDS[name]}
          isSecret
          placeholder={t('editor.passphrasePlaceholder')}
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
