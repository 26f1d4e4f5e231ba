import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { LineResult } from '../../../lib/bulk/BatchResults';

/** A job's card needs about this much of the list below the editor. */
const MIN_RESULT_HEIGHT = 160;

/** Scrolls past the editor when `result` changes, on a screen that is too short for both. */
export function useResultScroll(result: unknown) {
  const listRef = useRef<FlashListRef<LineResult>>(null);
  const heights = useRef({ list: 0, editor: 0 });

  useEffect(() => {
    const { list, editor } = heights.current;
    if (result === undefined || list - editor >= MIN_RESULT_HEIGHT) return;
    listRef.current?.scrollToOffset({ offset: editor, animated: false });
  }, [result]);

  return {
    listRef,
    onListLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      heights.current.list = nativeEvent.layout.height;
    },
    onEditorLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      heights.current.editor = nativeEvent.layout.height;
    },
  };
}
