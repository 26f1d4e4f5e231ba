import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyName,
  ListRow,
  Span,
  Text,
  TypeBadge,
} from '../../../components/ui';
import { formatName } from '../../../lib/bytes/nameText';
import type { ValueMatch } from '../../../lib/valueSearch/SearchResults';
import { spacing, useLayout } from '../../../theme';

const MAX_ELEMENT_NAME_BYTE_COUNT = 24;

export const MatchRow = memo(function MatchRow({
  match: { key, type, elementName, before, match, after, isDecoded },
}: {
  match: ValueMatch;
}) {
  const { t } = useTranslation('valueSearch');
  const navigation = useNavigation();
  const { isCompact, isLargeText } = useLayout();
  const location =
    elementName === undefined
      ? ''
      : `${formatName(elementName, MAX_ELEMENT_NAME_BYTE_COUNT)} → `;
  return (
    <ListRow
      aria-label={formatName(key)}
      accessibilityHint={location + before + match + after}
      hasChevron
      onPress={() =>
        navigation.navigate('KeyDetail', { keyName: key, keyType: type })
      }
      title={
        <View style={[styles.title, isCompact && styles.wrappingTitle]}>
          <TypeBadge type={type} />
          <KeyName name={key} />
        </View>
      }
      subtitle={
        <Text
          variant="dataSmall"
          color="secondaryText"
          numberOfLines={isLargeText ? 6 : 3}
        >
          {isDecoded && <Span weight="medium">{t('decoded')} · </Span>}
          {location}
          {before}
          <Span isMono weight="bold" color="accentText">
            {match}
          </Span>
          {after}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  wrappingTitle: { flexWrap: 'wrap', rowGap: spacing.xs },
});
