import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  createDraft,
  type DraftMode,
  reformatDraft,
} from '../../../src/lib/values/documentDraft';
import { createCompleteValue } from '../../../src/lib/values/DocumentValue';

function editValue(storedText: string, text: string, mode: DraftMode) {
  const base = createCompleteValue(asBytes(storedText));
  return createDraft(base, { text, isEscaped: false }, mode);
}

it('counts whitespace as a change to a string', () => {
  expect(editValue('a', 'a ', 'text').isChanged).toBe(true);
});

it('does not count the formatted view of a string as a change', () => {
  expect(editValue('[1]', '[\n  1\n]', 'formattedText').isChanged).toBe(false);
});

it('does not count whitespace as a change to a JSON key', () => {
  expect(editValue('[1]', ' [ 1 ] ', 'json').isChanged).toBe(false);
});

it('has no bytes to save while JSON is invalid', () => {
  expect(editValue('[1]', '[1', 'json').bytes).toBeUndefined();
});

it('lets an unformatted string become invalid JSON', () => {
  expect(editValue('[1]', '[1', 'text').bytes).toBe('[1');
});

it('minifies an edit when Format is turned off on a minified string', () => {
  const draft = editValue('[1]', '[\n  2\n]', 'formattedText');

  expect(reformatDraft(draft, false, 'text').bytes).toBe('[2]');
});

it('leaves an edit alone when Format is turned off on a string with whitespace', () => {
  const draft = editValue('[ 1 ]', '[\n  2\n]', 'formattedText');

  expect(reformatDraft(draft, false, 'text').bytes).toBe('[\n  2\n]');
});
