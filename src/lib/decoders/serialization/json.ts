import { asBytes, type ByteString, encodeUtf8 } from '../../bytes/byteString';
import { JsonSyntaxError, parseJson } from '../../json/JsonParser';
import type { Task } from '../../task';
import { DecodeError, throwTooLarge } from '../DecodeError';
import { MAX_NODE_COUNT } from '../limits';
import { parseNumberText, parseUtf8, type ScalarInput } from '../ScalarInput';
import {
  createList,
  createMap,
  type ListNode,
  type ValueNode,
} from '../tree/ValueNode';
import { encodeCodePoint } from './scalars';

const ESCAPE = /\\ud[89ab]..\\ud[c-f]..|\\u....|\\./gi;

function readString(json: string, start: number, end: number): ByteString {
  const content = json.slice(start + 1, end - 1);
  if (!content.includes('\\')) return asBytes(content);
  return asBytes(
    content.replace(ESCAPE, (escape) =>
      encodeCodePoint(
        (JSON.parse(`"${escape}"`) as string).codePointAt(0) ?? 0,
      ),
    ),
  );
}

export function* readJson(json: ByteString): Task<ValueNode> {
  const document = createList();
  const ancestors: ListNode[] = [];
  let parent: ListNode = document;
  let nodeCount = 0;
  let firstPartStart: number | undefined;

  try {
    yield* parseJson(json, (token, isPropertyName) => {
      const { kind, end } = token;
      if (kind === ',' || kind === ':') return;
      if (kind === '}' || kind === ']') {
        parent.end = end;
        parent = ancestors.pop() ?? document;
        return;
      }
      const start = firstPartStart ?? token.start;
      firstPartStart = kind === 'stringPart' ? start : undefined;
      if (kind === 'stringPart') return;
      if (isPropertyName) {
        parent.keys?.push(readString(json, start, end));
        return;
      }
      if (++nodeCount > MAX_NODE_COUNT) {
        throwTooLarge('value count', MAX_NODE_COUNT);
      }
      if (kind === 'string') {
        const text = readString(json, start, end);
        parent.children.push({ kind, text, start, end });
      } else if (kind === 'number' || kind === 'literal') {
        const text = asBytes(json.slice(start, end));
        parent.children.push({ kind, text, start, end });
      } else {
        const container = kind === '{' ? createMap() : createList();
        container.start = start;
        parent.children.push(container);
        ancestors.push(parent);
        parent = container;
      }
    });
  } catch (error) {
    if (!(error instanceof JsonSyntaxError)) throw error;
    throw new DecodeError('corrupt', error.offset, error.message);
  }
  return document.children[0] ?? document;
}

export function encodeJsonScalar(input: ScalarInput): ByteString {
  switch (input.type) {
    case 'string':
      return encodeUtf8(JSON.stringify(parseUtf8(input.bytes)));
    case 'number':
      return asBytes(parseNumberText(input.text));
    case 'boolean':
      return asBytes(String(input.isTrue));
    case 'null':
      return asBytes('null');
  }
}
