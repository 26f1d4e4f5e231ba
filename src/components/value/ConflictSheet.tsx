import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../useCopy';
import type { ByteString } from '../../lib/bytes/byteString';
import { toDisplayText } from '../../lib/bytes/escapedText';
import {
  type Excerpt,
  excerptDifference,
} from '../../lib/values/stringDifference';
import { MAX_COPIED_BYTE_COUNT } from '../../lib/values/stringLimits';
import { createStyles, radius, spacing, withAlpha } from '../../theme';
import { Button, ButtonRow, IconButton, SheetLayout, Span, Text } from '../ui';

export type ConflictChoice = 'local' | 'remote';

interface ConflictSheetProps {
  localValue: ByteString;
  remoteValue: ByteString;
  /** The value changed again after the user chose `local`, which now means an overwrite. */
  isRepeated: boolean;
  onDone: (choice: ConflictChoice | undefined) => void;
}

export function ConflictSheet({
  localValue,
  remoteValue,
  isRepeated,
  onDone,
}: ConflictSheetProps) {
  const { t } = useTranslation('value');
  const [remoteExcerpt, localExcerpt] = useMemo(
    () => excerptDifference(remoteValue, localValue),
    [localValue, remoteValue],
  );
  return (
    <SheetLayout
      icon={GitCompareArrows}
      title={t(isRepeated ? 'conflict.repeatedTitle' : 'conflict.title')}
      message={t(isRepeated ? 'conflict.repeatedMessage' : 'conflict.message')}
    >
      <Version
        title={t('conflict.remote')}
        copyLabel={t('conflict.copyRemote')}
        bytes={remoteValue}
        excerpt={remoteExcerpt}
      />
      <Version
        title={t('conflict.local')}
        copyLabel={t('conflict.copyLocal')}
        bytes={localValue}
        excerpt={localExcerpt}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('conflict.useRemote')}
          onPress={() => onDone('remote')}
        />
        <Button
          label={t(isRepeated ? 'conflict.overwrite' : 'conflict.saveLocal')}
          onPress={() => onDone('local')}
        />
      </ButtonRow>
      <Button
        variant="link"
        label={t('conflict.keepEditing')}
        onPress={() => onDone(undefined)}
      />
    </SheetLayout>
  );
}

interface VersionProps {
  title: string;
  copyLabel: string;
  bytes: ByteString;
  excerpt: Excerpt;
}

function Version({ title, copyLabel, bytes, excerpt }: VersionProps) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  const copy = useCopy();
  return (
    <View style={styles.version}>
      <View style={styles.texts}>
        <Text variant="caption" weight="semibold" color="secondaryText">
          {title}
        </Text>
        {bytes.length === 0 ? (
          <Text variant="label" weight="regular" color="secondaryText">
            {t('empty')}
          </Text>
        ) : (
          <Text variant="data">
            {excerpt.before}
            <Span isMono weight="bold" style={styles.changed}>
              {excerpt.changed}
            </Span>
            {excerpt.after}
          </Text>
        )}
      </View>
      <IconButton
        icon={Copy}
        label={copyLabel}
        size={16}
        color="secondaryText"
        isDisabled={bytes.length > MAX_COPIED_BYTE_COUNT}
        onPress={() => copy(toDisplayText(bytes, { isMultiline: true }))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  version: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  texts: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  changed: { backgroundColor: withAlpha(colors.accent, 0.3) },
}));
