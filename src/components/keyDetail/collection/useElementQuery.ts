import { useEffect, useMemo, useState } from 'react';
import { type ByteString, encodeUtf8 } from '../../../lib/bytes/byteString';
import { tryParseEditableText } from '../../../lib/bytes/escapedText';
import { DEFAULT_QUERY } from '../../../lib/values/elementListing';

const FILTER_DEBOUNCE_MS = 300;
const BYTE_ESCAPE = /\\x[\da-f]{2}/i;

/** Text with a `\xHH` escape is read in the escaped form that rows use for binary data. */
function parseFilter(filterText: string): ByteString {
  const text = filterText.trim();
  const isEscaped = BYTE_ESCAPE.test(text);
  return tryParseEditableText({ text, isEscaped }) ?? encodeUtf8(text);
}

/** The state of the filter field and the order button, and the query that they make. */
export function useElementQuery() {
  const [filterText, setFilterText] = useState('');
  const [filter, setFilter] = useState(DEFAULT_QUERY.filter);
  const [isReversed, setIsReversed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setFilter(parseFilter(filterText)),
      filterText === '' ? 0 : FILTER_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [filterText]);

  const query = useMemo(
    () =>
      filter === '' && !isReversed ? DEFAULT_QUERY : { filter, isReversed },
    [filter, isReversed],
  );

  return {
    query,
    filterText,
    setFilterText,
    toggleOrder: () => setIsReversed(!isReversed),
  };
}
