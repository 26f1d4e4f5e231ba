import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyName,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
} from '../../../components/ui';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { TOUCH_TARGET } from '../../../theme';

const SAMPLE_KEY_COUNT = 20;

/** The first of the counted keys. Each opens in Key Detail. */
export const KeySample = memo(function KeySample({
  keys,
}: {
  keys: readonly ByteString[];
}) {
  const { t } = useTranslation('bulk');
  const navigation = useNavigation();
  const sample = keys.slice(0, SAMPLE_KEY_COUNT).sort();
  if (sample.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('count.sample')} />
      <RowGroup>
        {sample.map((keyName) => (
          <ListRow
            key={keyName}
            aria-label={formatName(keyName)}
            title={
              <KeyName
                name={keyName}
                neighbors={sample.filter((other) => other !== keyName)}
              />
            }
            hasChevron
            style={styles.row}
            onPress={() => navigation.navigate('KeyDetail', { keyName })}
          />
        ))}
      </RowGroup>
      {keys.length > sample.length && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('count.more', { count: keys.length - sample.length })}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
