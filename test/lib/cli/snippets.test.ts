import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { parseCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import { parseCommandLine } from '../../../src/lib/cli/parseCommandLine';
import {
  addSnippet,
  createSnippetCommand,
  fillPlaceholders,
  listPlaceholders,
} from '../../../src/lib/cli/snippets';

const context = {
  catalog: parseCommandCatalog(
    ['auth', 'acl', 'set'].map((name) => [name, -1, [], 0, 0, 0]),
  ),
  knownSecrets: [encodeUtf8('hunter2')],
};

test.each([
  ['AUTH ops s3cret', 'AUTH ops {{password}}'],
  ['AUTH ops {{pw}}', 'AUTH ops {{pw}}'],
  ['ACL SETUSER u >new <old', 'ACL SETUSER u >{{password}} <{{password2}}'],
  ['SET url redis://u:hunter2@h', 'SET url redis://u:{{password}}@h'],
  ['AUHT s3cret', 'AUHT {{password}}'],
  [' redis> SET {a}:{{id}} "x y"\r\n', 'SET {a}:{{id}} "x y"'],
])('saves %j as %j', (line, command) => {
  expect(createSnippetCommand(line, context)).toBe(command);
});

test.each([
  [' ', 'cli.snippetCommandRequired'],
  ['SET a "open', 'cli.unterminatedQuote'],
])('refuses to save %j with %s', (line, code) => {
  expect(() => createSnippetCommand(line, context)).toThrow(
    expect.objectContaining({ code }),
  );
});

test('lists each placeholder once, in any script, and no hash tag', () => {
  expect(listPlaceholders('SET {tag}:{{id}} "{{имя}} {{id}}"')).toEqual([
    'id',
    'имя',
  ]);
});

test('keeps a value within its argument', () => {
  const value = `a "b" $& \\x00 {{id}}\nFLUSHALL`;

  const line = fillPlaceholders('DEL user:{{id}}', new Map([['id', value]]));

  expect(parseCommandLine(line)).toEqual(['DEL', `user:${value}`]);
});

test.each([
  [' ', 'cli.snippetNameRequired'],
  [' ping ', 'cli.snippetNameTaken'],
])('refuses the name %j with %s', (name, code) => {
  const snippets = [{ name: 'Ping', command: 'PING' }];

  expect(() => addSnippet(snippets, { name, command: 'TIME' })).toThrow(
    expect.objectContaining({ code }),
  );
});
