import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  createDraft,
  createDraftOrigin,
  type DraftMode,
  reformatDraft,
} from '../../../src/lib/values/documentDraft';
import { createCompleteValue } from '../../../src/lib/values/DocumentValue';

function editValue(storedText: string, text: string, mode: DraftMode) {
  const base = createCompleteValue(asBytes(storedText));
  return createDraft(createDraftOrigin(base), { text, isEscaped: false }, mode);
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

it.each([
  ['minified JSON', '{"a":"x","b":1}', '{"a": "y", "b": 1}', '{"a":"y","b":1}'],
  ['uneven spaces', ' [ 1,2 ]\r\n', '[3, 2]', ' [ 3,2 ]\r\n'],
  [
    'a new item',
    '{"a": [1, 2]}',
    '{"a":[1,2,{"b":3}]}',
    '{"a": [1, 2, {"b": 3}]}',
  ],
  [
    'a new line',
    '{\n\t"a": 1\n}',
    '{"a":1,"b":2}',
    '{\n\t"a": 1,\n\t"b": 2\n}',
  ],
  ['a removed line', '[\n\t1,\n\t2\n]', '[1]', '[\n\t1\n]'],
])(
  'saves a formatted edit of %s with its own whitespace',
  (_name, stored, text, expected) => {
    expect(editValue(stored, text, 'formattedText').bytes).toBe(expected);
  },
);

it('shows the stored whitespace again when Format is turned off', () => {
  const draft = editValue('[ 1 ]', '[\n  2\n]', 'formattedText');

  expect(reformatDraft(draft, false, 'text').text.text).toBe('[ 2 ]');
});

it('keeps typed whitespace when Format is turned on', () => {
  const draft = editValue('[1]', '[  2]', 'text');

  expect(reformatDraft(draft, true, 'formattedText').bytes).toBe('[  2]');
});
