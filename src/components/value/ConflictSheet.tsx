import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import type { ByteString } from '../../lib/bytes/byteString';
import { toDisplayText } from '../../lib/bytes/escapedText';
import {
  type Excerpt,
  excerptDifference,
} from '../../lib/values/stringDifference';
import { MAX_COPIED_BYTE_COUNT } from '../../lib/values/stringLimits';
import { createStyles, radius, spacing, withAlpha } from '../../theme';
import { Button, ButtonRow, IconButton, SheetLayout, Span, Text } from '../ui';

export type ConflictChoice = 'mine' | 'theirs';

export interface ConflictVersions extends Record<ConflictChoice, ByteString> {
  /** The value changed again after "Save mine", so `mine` now means an overwrite. */
  isRepeated: boolean;
}

interface ConflictSheetProps extends ConflictVersions {
  onDone: (choice: ConflictChoice | undefined) => void;
}

export function ConflictSheet({
  mine,
  theirs,
  isRepeated,
  onDone,
}: ConflictSheetProps) {
  const { t } = useTranslation('value');
  const [theirExcerpt, myExcerpt] = useMemo(
    () => excerptDifference(theirs, mine),
    [mine, theirs],
  );
  return (
    <SheetLayout
      icon={GitCompareArrows}
      title={t(isRepeated ? 'conflict.repeatedTitle' : 'conflict.title')}
      message={t(isRepeated ? 'conflict.repeatedMessage' : 'conflict.message')}
    >
      <Version
        title={t('conflict.theirs')}
        copyLabel={t('conflict.copyTheirs')}
        bytes={theirs}
        excerpt={theirExcerpt}
      />
      <Version
        title={t('conflict.mine')}
        copyLabel={t('conflict.copyMine')}
        bytes={mine}
        excerpt={myExcerpt}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('conflict.useTheirs')}
          onPress={() => onDone('theirs')}
        />
        <Button
          label={t(isRepeated ? 'conflict.overwrite' : 'conflict.saveMine')}
          onPress={() => onDone('mine')}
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
