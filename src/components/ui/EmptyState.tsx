import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { type ColorName, createStyles, radius, spacing } from '../../theme';
import { type IconComponent, IconTile } from './Icon';
import { RichText } from './RichText';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Verbatim text from the server or the platform. */
  detail?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  illustration?: ReactNode;
  /** Takes only the height it needs, for use inside a list or a card. */
  isInline?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  detail,
  icon,
  iconColor = 'accentText',
  illustration,
  isInline = false,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const content = (
    <View style={[styles.content, isInline && styles.inline]}>
      <View style={styles.illustration}>
        {illustration}
        {icon && <IconTile icon={icon} color={iconColor} size={56} />}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <RichText color="secondaryText" align="center">
          {message}
        </RichText>
      )}
      {!!detail && (
        <Text selectable variant="dataSmall" style={styles.detail}>
          {detail}
        </Text>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );

  if (isInline) return content;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centered}
    >
      {content}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: 64 },
  content: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  // The list or the card around it has a gutter already.
  inline: { maxWidth: 368, paddingHorizontal: spacing.lg },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  detail: {
    marginTop: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  buttons: { gap: 10, marginTop: spacing.md },
}));
