import type { ComponentType, ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { ByteString } from '../../lib/bytes/byteString';

export interface KeyBodyProps<Value> {
  keyName: ByteString;
  /** Replaced after each refresh and after each write to the key. */
  value: Value;
  /** Rendered first inside the body's scroll view. */
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
  /**
   * While `isEditing` is true, auto-refresh pauses and the body stays mounted
   * even if the key is deleted or changes type.
   */
  onEditingChange: (isEditing: boolean) => void;
  reload: () => Promise<void>;
}

/** How Key Detail shows the value of one key type. */
export interface KeyBody<Value> {
  Component: ComponentType<KeyBodyProps<Value>>;
  /** The fact beside TTL and memory, such as "7 fields". */
  describeLength?: (value: Value) => string | undefined;
  /** The IDs of a collection's first elements, such as the fields of a hash. */
  listElementIds?: (value: Value) => ByteString[];
}
