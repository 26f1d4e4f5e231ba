import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import {
  type BrowserState,
  hasNextPage,
  type KeyBrowser,
} from '../../../lib/browser/KeyBrowser';
import {
  MAX_LISTED_BYTE_COUNT,
  MAX_LISTED_KEY_COUNT,
} from '../../../lib/browser/KeyListing';
import { formatSize } from '../../../lib/format';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';

interface ListFooterProps {
  browser: KeyBrowser;
  state: BrowserState;
}

export function ListFooter({ browser, state }: ListFooterProps) {
  const { t } = useTranslation(['browser', 'common']);
  const isConnected = useAppSelector(selectIsConnected);
  const { names, extent, activity } = state;
  if (names.length === 0 || extent === 'complete' || activity === 'searching') {
    return null;
  }

  const isIdle = activity === 'idle';
  return (
    <View style={styles.footer}>
      {hasNextPage(extent) && (
        <Button
          variant="secondary"
          size="small"
          label={t('common:loadMore')}
          isLoading={!isIdle}
          isDisabled={!isConnected}
          onPress={() => browser.loadMore()}
        />
      )}
      {isIdle && extent !== 'fullPage' && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(`footer.${extent}`, {
            limit: MAX_LISTED_KEY_COUNT,
            size: formatSize(MAX_LISTED_BYTE_COUNT),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
