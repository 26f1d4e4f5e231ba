import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { encodeUtf8 } from '../../../lib/bytes/byteString';
import { joinPath, previewLabel } from '../../../lib/decoders/tree/formatTree';
import { listJsonPathLabels } from '../../../lib/json/jsonPath';
import {
  isJsonContainer,
  JSON_PAGE_SIZE,
  type JsonLevel,
} from '../../../lib/values/jsonLevel';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { IconButton, SearchField, Text } from '../../ui';
import type { JsonBrowserState } from './useJsonBrowser';

interface ControlsProps {
  browser: JsonBrowserState;
}

/** The current path, and for a long level a field that jumps within it. */
export function JsonBrowserControls({ browser }: ControlsProps) {
  const { t } = useTranslation('value');
  const { data: level, path, offset, openParent, setOffset } = browser;
  const label = previewLabel(joinPath(listJsonPathLabels(path)));
  const length = level && isJsonContainer(level) ? (level.length ?? 0) : 0;
  const shownCount = level?.children.length ?? 0;
  const isPaged = length > JSON_PAGE_SIZE;
  return (
    <>
      <View style={styles.row}>
        {openParent && (
          <IconButton
            icon={ArrowUp}
            variant="secondary"
            size={18}
            label={t('browser.up')}
            onPress={openParent}
          />
        )}
        <View style={styles.titles}>
          <Text variant="data" numberOfLines={1} ellipsizeMode="head">
            {label || t('tree.root')}
          </Text>
          {isPaged && shownCount > 0 && (
            <Text variant="caption" color="secondaryText">
              {t('browser.page', {
                first: offset,
                last: offset + shownCount - 1,
                length,
              })}
            </Text>
          )}
        </View>
        {isPaged && shownCount > 0 && (
          <>
            <IconButton
              isRepeatable
              icon={ChevronLeft}
              label={t('browser.previous')}
              isDisabled={offset === 0}
              onPress={() => setOffset(Math.max(0, offset - JSON_PAGE_SIZE))}
            />
            <IconButton
              isRepeatable
              icon={ChevronRight}
              label={t('browser.next')}
              isDisabled={offset + JSON_PAGE_SIZE >= length}
              onPress={() => setOffset(offset + JSON_PAGE_SIZE)}
            />
          </>
        )}
      </View>
      {level && isPaged && <JumpField key={label} {...{ browser, level }} />}
    </>
  );
}

function JumpField({ browser, level }: ControlsProps & { level: JsonLevel }) {
  const { t } = useTranslation('value');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const isArray = level.type === 'array';
  const label = t(isArray ? 'browser.goToIndex' : 'browser.goToName');

  function jumpToChild() {
    if (!isArray) return browser.openPath([...level.path, encodeUtf8(text)]);
    const last = (level.length ?? 0) - 1;
    const isValid = /^\s*\d+\s*$/.test(text) && Number(text) <= last;
    setError(isValid ? undefined : t('browser.invalidIndex', { last }));
    if (isValid) browser.setOffset(Number(text));
  }

  return (
    <SearchField
      label={label}
      placeholder={label}
      value={text}
      error={error}
      returnKeyType="go"
      onChangeText={setText}
      onSubmit={jumpToChild}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
