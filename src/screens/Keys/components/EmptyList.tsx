import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  markCode,
  SkeletonRows,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useCanWrite } from '../../../hooks/useCanWrite';
import {
  type BrowserState,
  hasNextPage,
  type KeyBrowser,
} from '../../../lib/browser/KeyBrowser';
import { isDenial } from '../../../lib/errors';
import { isKnownKeyType } from '../../../lib/values/keyTypes';
import { isUnfiltered } from '../../../lib/scan/ScanFilter';
import { formatPrefixPattern, MATCH_ALL } from '../../../lib/scan/pattern';
import { selectIsConnected } from '../../../store/selectors';

interface EmptyListProps {
  browser: KeyBrowser;
  state: BrowserState;
  onSearch: (patternText: string, type?: string) => void;
}

/** The empty state of the list. It claims that nothing matches only after a complete scan. */
export function EmptyList({ browser, state, onSearch }: EmptyListProps) {
  const { t } = useTranslation(['browser', 'common']);
  const navigation = useNavigation();
  const isConnected = useAppSelector(selectIsConnected);
  const canWrite = useCanWrite();
  const { query, activity, extent, coverage, error } = state;
  const { exactName } = query;
  const isExactName = exactName !== undefined;
  const pattern = markCode(query.text.trim());
  const type = isKnownKeyType(query.type) && t(`common:keyTypes.${query.type}`);

  if (activity !== 'idle')
    return <SkeletonRows rowCount={isExactName ? 1 : 9} />;

  if (error && isDenial(error) && !isExactName) {
    return (
      <EmptyState
        isInline
        icon={ShieldX}
        iconColor="secondaryText"
        title={t('empty.scanDeniedTitle')}
        message={t('empty.scanDeniedHint')}
        detail={error.detail}
      />
    );
  }

  if (error) {
    const isDenied = isDenial(error);
    return (
      <ErrorState
        isInline
        error={error}
        isDenied={isDenied}
        title={isDenied ? undefined : t('empty.loadFailedTitle')}
        onRetry={isConnected ? () => browser.refresh() : undefined}
      />
    );
  }

  if (extent !== 'complete') {
    return (
      <EmptyState
        isInline
        icon={ScanSearch}
        title={t('empty.unfinishedTitle')}
        message={t('empty.unfinishedMessage', { pattern })}
      >
        <Button
          label={t('searchAll')}
          isDisabled={!isConnected}
          onPress={() => browser.searchAll()}
        />
        {hasNextPage(extent) && (
          <Button
            variant="secondary"
            label={t('common:loadMore')}
            isDisabled={!isConnected}
            onPress={() => browser.loadMore()}
          />
        )}
      </EmptyState>
    );
  }

  if (coverage.unreachableNodes.length > 0) {
    return (
      <EmptyState
        isInline
        icon={ScanSearch}
        title={t('empty.unreachableTitle')}
        message={t('empty.unreachableMessage', { pattern })}
      />
    );
  }

  if (isUnfiltered(query)) {
    return (
      <EmptyState
        isInline
        icon={KeyRound}
        title={t('empty.databaseTitle')}
        message={t('empty.databaseMessage')}
      >
        {canWrite && (
          <Button
            label={t('empty.createKey')}
            onPress={() => navigation.navigate('NewKey')}
          />
        )}
      </EmptyState>
    );
  }

  const kind = isExactName ? 'noName' : 'noMatch';
  return (
    <EmptyState
      isInline
      icon={SearchX}
      title={t(`empty.${kind}.title`)}
      message={
        type
          ? t(`empty.${kind}.messageWithType`, { pattern, type })
          : t(`empty.${kind}.message`, { pattern })
      }
    >
      {exactName !== undefined && (
        <Button
          label={t('empty.findContaining')}
          onPress={() =>
            onSearch(`*${formatPrefixPattern(exactName)}`, query.type)
          }
        />
      )}
      <Button
        variant="secondary"
        label={t('empty.showAll')}
        onPress={() => onSearch(MATCH_ALL)}
      />
    </EmptyState>
  );
}
