import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '../../../theme';
import { ButtonRow } from '../Button';
import { type IconComponent, IconTile } from '../Icon';
import { RichText } from '../RichText';

export const SHEET_PADDING = 20;

interface SheetLayoutProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: 'accent' | 'danger';
  buttons?: ReactNode;
  children?: ReactNode;
}

export function SheetLayout({
  title,
  message,
  icon,
  tone = 'accent',
  buttons,
  children,
}: SheetLayoutProps) {
  // Large text needs the whole width for the title's longest word.
  const { isLargeText } = useLayout();
  return (
    <View style={styles.layout}>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          {icon && !isLargeText && (
            <IconTile
              icon={icon}
              size={36}
              color={tone === 'danger' ? 'dangerText' : 'accentText'}
            />
          )}
          <RichText role="heading" variant="title" style={styles.title}>
            {title}
          </RichText>
        </View>
        {!!message && <RichText color="secondaryText">{message}</RichText>}
      </View>
      {children}
      {buttons && (
        <View style={styles.buttons}>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: spacing.md, paddingHorizontal: SHEET_PADDING },
  titles: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  buttons: { marginTop: spacing.xs },
});
