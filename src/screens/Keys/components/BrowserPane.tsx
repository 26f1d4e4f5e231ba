import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '../../../components/ui';
import { useAppContext } from '../../../contexts/AppContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useSession } from '../../../hooks/useSession';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { createKeyQuery } from '../../../lib/browser/KeyQuery';
import type { ByteString } from '../../../lib/bytes/byteString';
import { saveRecentPattern } from '../../../lib/browser/recentPatterns';
import {
  MAX_SORTED_KEY_COUNT,
  type SortOrder,
} from '../../../lib/browser/sortNames';
import type { PatternRules } from '../../../lib/patterns/PatternRules';
import { isUnfiltered } from '../../../lib/scan/ScanFilter';
import { useLayout } from '../../../theme';
import { useKeyBrowser } from '../hooks/useKeyBrowser';
import { useKeySelection } from '../hooks/useKeySelection';
import { BrowserHeader } from './BrowserHeader';
import { CoverageBar, ListErrorNotice } from './CoverageBar';
import { KeyRowList } from './KeyRowList';
import { PatternField } from './PatternField';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { TypeChips } from './TypeChips';

interface BrowserPaneProps {
  /** A pattern that another screen asks to show. */
  requestedPattern?: string;
  requestedRules?: PatternRules;
  onRequestHandled: () => void;
  openName?: ByteString;
  onOpenKey: (name: ByteString, type?: string) => unknown;
}

export function BrowserPane({
  requestedPattern,
  requestedRules,
  onRequestHandled,
  openName,
  onOpenKey,
}: BrowserPaneProps) {
  const { t } = useTranslation('browser');
  const navigation = useNavigation();
  const { documents } = useAppContext();
  const { connectionId } = useSession();
  const canWrite = useCanWrite();
  const { isWide } = useLayout();
  const { browser, state } = useKeyBrowser();
  const selection = useKeySelection(state);
  const { selectedNames, selectNames, endSelection } = selection;
  const [patternText, setPatternText] = useState(state.query.text);
  const [isTree, setIsTree] = useState(false);
  const [chosenOrder, setOrder] = useState<SortOrder>('scan');
  const canSort = state.names.length <= MAX_SORTED_KEY_COUNT;
  const order = canSort ? chosenOrder : 'scan';
  // The floating button would cover the buttons of a search's empty state.
  const hasNoResult =
    state.names.length === 0 &&
    state.activity === 'idle' &&
    (state.error !== undefined || !isUnfiltered(state.query));
  const hasFab = !isWide && !hasNoResult && selectedNames === undefined;

  const searchKeys = useCallback(
    (text: string, type?: string, rules?: PatternRules) => {
      const query = createKeyQuery(text, type, rules);
      setPatternText(query.text);
      endSelection();
      saveRecentPattern(documents, connectionId, text);
      void browser.open(query);
    },
    [browser, connectionId, documents, endSelection],
  );

  // The controls above the list are memoized, since each progress report renders this pane.
  const searchPattern = useCallback(
    (text: string) => searchKeys(text, state.query.type),
    [searchKeys, state.query.type],
  );
  const searchType = useCallback(
    (type?: string) => {
      const { text, rules } = state.query;
      searchKeys(patternText, type, patternText === text ? rules : undefined);
    },
    [searchKeys, patternText, state.query],
  );
  const startSelection = useCallback(() => selectNames([]), [selectNames]);

  const showRequestedPattern = useEffectEvent((text: string) => {
    searchKeys(text, undefined, requestedRules);
    onRequestHandled();
  });
  useEffect(() => {
    if (requestedPattern !== undefined) showRequestedPattern(requestedPattern);
  }, [requestedPattern]);

  useBackHandler(useIsFocused() && selectedNames !== undefined, endSelection);

  return (
    <>
      {selectedNames ? (
        <SelectionHeader
          listedNames={state.names}
          selectedCount={selectedNames.size}
          onSelect={selectNames}
          onCancel={endSelection}
        />
      ) : (
        <BrowserHeader
          browser={browser}
          query={state.query}
          hasKeys={state.names.length > 0}
          hasNewKeyButton={!hasFab}
          canSort={canSort}
          order={order}
          onOrderChange={setOrder}
          isTree={isTree}
          onTreeChange={setIsTree}
          onStartSelection={startSelection}
        />
      )}
      <PatternField
        text={patternText}
        onChangeText={setPatternText}
        onSearch={searchPattern}
        onOpenKey={onOpenKey}
      />
      <TypeChips selectedType={state.query.type} onSelect={searchType} />
      <CoverageBar browser={browser} state={state} order={order} />
      <ListErrorNotice browser={browser} state={state} />
      <KeyRowList
        browser={browser}
        state={state}
        selection={selection}
        isTree={isTree}
        order={order}
        hasFab={hasFab}
        openName={openName}
        onOpenKey={onOpenKey}
        onSearch={searchKeys}
      />
      {selectedNames && (
        <SelectionBar selectedNames={selectedNames} onDone={endSelection} />
      )}
      {hasFab && (
        <Fab
          label={t('newKey')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('NewKey')}
        />
      )}
    </>
  );
}
