import type { ByteString } from '../../lib/bytes/byteString';
import type { StreamEntry } from '../../lib/values/stream';
import { STREAM_VIEW } from '../keyDetail/collection/collectionViews';
import { ElementSheet } from '../keyDetail/collection/ElementSheet';

interface EntrySheetProps {
  keyName: ByteString;
  entry: StreamEntry;
  onDeleted?: () => void;
  onClose: () => void;
}

/** The content of a stream entry, outside the key's own list. */
export function EntrySheet({ entry, onDeleted, ...props }: EntrySheetProps) {
  return (
    <ElementSheet
      {...props}
      view={STREAM_VIEW}
      element={entry}
      hasFieldTtl={false}
      onReplaced={() => onDeleted?.()}
    />
  );
}
