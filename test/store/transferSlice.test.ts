import { sessionClosed } from '../../src/store/sessionSlice';
import {
  transferDraftChanged,
  transferSlice,
} from '../../src/store/transferSlice';

const { reducer, getInitialState } = transferSlice;

test('the pattern of an analysis row does not outlive its session', () => {
  const rules = { separators: [], variablePositions: [] };
  const source = { patternText: 'lock:*', rules };
  const state = reducer(undefined, transferDraftChanged({ source }));

  expect(reducer(state, sessionClosed()).source).toEqual(
    getInitialState().source,
  );
});
