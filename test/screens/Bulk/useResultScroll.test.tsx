import { renderHook } from '@testing-library/react-native';
import { useResultScroll } from '../../../src/screens/Bulk/hooks/useResultScroll';

const EDITOR_HEIGHT = 210;
const createLayoutEvent = (height) => ({ nativeEvent: { layout: { height } } });

test.each([
  ['landscape', 150, [EDITOR_HEIGHT]],
  ['portrait', 560, []],
])(
  'in %s, with a list of height %d, a result scrolls to the offsets %j',
  async (_orientation, listHeight, expectedOffsets) => {
    const offsets = [];
    const { result, rerender } = await renderHook(useResultScroll);
    const { listRef, onListLayout, onEditorLayout } = result.current;
    listRef.current = { scrollToOffset: ({ offset }) => offsets.push(offset) };
    onListLayout(createLayoutEvent(listHeight));
    onEditorLayout(createLayoutEvent(EDITOR_HEIGHT));

    await rerender('finished');

    expect(offsets).toEqual(expectedOffsets);
  },
);
