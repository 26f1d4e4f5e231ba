import '../../../src/translations';
import { describeError } from '../../../src/lib/describeError';
import { readCommandFile } from '../../../src/lib/transfer/file/readCommandFile';
import { readKeyFile } from '../../../src/lib/transfer/file/readKeyFile';
import { createFile, END, HEADER } from './transferActions';

const FLAG = '{"key":"flag","type":"string","value":"on"}';
const LIST =
  '{"key":"queue","type":"list","value":["\xc3\xa9",{"base64":"/w=="}]}';

async function readParts(content: string) {
  const parts = [];
  for await (const batch of readKeyFile(await createFile(content))) {
    parts.push(...batch.map(({ whole }) => [whole.key, whole.rows]));
  }
  return parts;
}

const readError = (content: string) =>
  readParts(content).catch((error) => describeError(error).message);

test.each([
  ['line feeds', `${HEADER}\n${FLAG}\n${LIST}\n${END}\n`],
  ['no final line feed', `${HEADER}\n${FLAG}\n${LIST}\n${END}`],
  ['CRLF', `${HEADER}\r\n${FLAG}\r\n${LIST}\r\n${END}\r\n`],
  ['a byte order mark', `\xef\xbb\xbf${HEADER}\n${FLAG}\n${LIST}\n${END}\n`],
  ['blank lines', `\n${HEADER}\n \r\n${FLAG}\n\n${LIST}\n${END}\n\n\n`],
  [
    'a line across chunks',
    `${HEADER}\n${' '.repeat(600_000)}${FLAG}\n${LIST}\n${END}`,
  ],
])('a file with %s gives the same keys', async (_name, content) => {
  expect(await readParts(content)).toEqual([
    ['flag', [['on']]],
    ['queue', [['\xc3\xa9'], ['\xff']]],
  ]);
});

test.each([
  ['{"key":"a","type":"string"', 'isn’t valid JSON'],
  ['{"key":"\xe9","type":"string","value":""}', 'isn’t UTF-8'],
  ['{"key":"a","type":"string"}', '“value”'],
  ['{"key":"a","type":"bloom","value":""}', '“type”'],
  ['{"key":"a","type":"string","value":"","ttl":5}', '“ttl”'],
  ['{"key":"a","type":"string","value":"\\ud800"}', '“value”'],
  ['{"key":"a","type":"string","value":{"base64":"?"}}', '“value”'],
  ['{"key":"a","type":"zset","value":[["high","m"]]}', '“value.0.0”'],
  ['{"key":"a","type":"json","value":"{"}', '“value”'],
  ['{"key":"a","type":"set","value":[]}', 'without elements'],
  ['{"key":"a","type":"set","value":["m","m"]}', 'twice'],
  [
    '{"key":"a","type":"stream","value":[["10-0","f","v"],["9-0","f","v"]]}',
    '9-0',
  ],
])('the line %s is reported with its number', async (line, cause) => {
  const message = await readError(`${HEADER}\n\n${FLAG}\n${line}\n${END}`);
  expect(message).toMatch(/^Line 4\b/);
  expect(message).toContain(cause);
});

test.each([
  [`${HEADER}\n${FLAG}\n`, 'cut short'],
  [`${FLAG}\n${END}`, 'Line 1 isn’t the first line'],
  [`${HEADER.replace('1', '2')}\n${END}`, 'version 2'],
  [`${HEADER}\n${END}\n${FLAG}`, 'Line 3 follows the end'],
  [
    `${HEADER}\n${LIST.replace(/}$/, ',"more":true}')}\n${END}`,
    'Line 3 should continue',
  ],
])('the file %j is refused', async (content, cause) => {
  expect(await readError(content)).toContain(cause);
});

test('a file of commands is read without its byte order mark', async () => {
  const file = await createFile('\xef\xbb\xbf\r\nSET a \xc3\xa9\r\n');
  expect(await readCommandFile(file)).toBe('\r\nSET a é\r\n');
});

test('an export is not taken for commands', async () => {
  const file = await createFile(`\xef\xbb\xbf\n ${HEADER}`);
  expect(await readCommandFile(file)).toBeUndefined();
});

test('an export after a comment is not taken for commands', async () => {
  const file = await createFile(`# Flags\n${HEADER}`);
  expect(await readCommandFile(file)).toBeUndefined();
});

test('a file in UTF-16 is refused', async () => {
  const file = await createFile(
    Buffer.from(`\ufeff${HEADER}`, 'utf16le').toString('latin1'),
  );
  await expect(readCommandFile(file)).rejects.toMatchObject({
    code: 'transfer.notUtf8',
  });
});
