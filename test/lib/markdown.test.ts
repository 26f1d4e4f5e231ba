import { formatCodeBlock, formatList } from '../../src/lib/markdown';

test('a list item keeps markup and line breaks as text', () => {
  expect(formatList(['[a](b) <i>\n# _c_ used_memory'])).toBe(
    '- \\[a\\](b) \\<i\\> \\# \\_c\\_ used_memory',
  );
});

test('backticks in a code block do not end it', () => {
  expect(formatCodeBlock('```')).toBe('````\n```\n````');
});
