import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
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
  return (
    <View style={styles.layout}>
      {icon && (
        <IconTile
          icon={icon}
          size={44}
          color={tone === 'danger' ? 'dangerText' : 'accentText'}
        />
      )}
      <View style={styles.titles}>
        <RichText role="heading" variant="title">
          {title}
        </RichText>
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
  titles: { gap: spacing.xs },
  buttons: { marginTop: spacing.xs },
});
