import { decodeUtf8 } from '../bytes/byteString';
import { expectBytes, type RespReply } from '../resp/reply';

/** INFO fields by lower-case section name, in the server's order. */
export type InfoSections = Map<string, Map<string, string>>;

export function parseInfo(text: string): InfoSections {
  const sections: InfoSections = new Map();
  let sectionName = '';
  for (const line of text.split(/\r?\n/)) {
    if (line.startsWith('#')) {
      sectionName = line.slice(1).trim().toLowerCase();
      if (!sections.has(sectionName)) sections.set(sectionName, new Map());
      continue;
    }
    const separatorIndex = line.indexOf(':');
    if (separatorIndex <= 0) continue;
    const fields = sections.get(sectionName) ?? new Map<string, string>();
    const name = line.slice(0, separatorIndex);
    const value = line.slice(separatorIndex + 1);
    // The modules section repeats the name `module`, once for each module.
    const earlierValue = fields.get(name);
    fields.set(name, earlierValue ? `${earlierValue}\n${value}` : value);
    sections.set(sectionName, fields);
  }
  return sections;
}

/** Parses the replies to INFO commands as one. An error reply adds no section. */
export function parseInfoReplies(
  ...replies: (RespReply | undefined)[]
): InfoSections {
  const texts = replies.filter((reply) => typeof reply === 'string');
  return parseInfo(texts.map(decodeUtf8).join('\n'));
}

/** Like `parseInfoReplies`, but throws an error reply. */
export function expectInfo(
  ...replies: (RespReply | undefined)[]
): InfoSections {
  return parseInfoReplies(...replies.map(expectBytes));
}

/** Searches every section, since compatible servers arrange the fields differently. */
export function getField(info: InfoSections, name: string): string | undefined {
  for (const fields of info.values()) {
    const value = fields.get(name);
    if (value !== undefined) return value;
  }
  return undefined;
}

/** Returns undefined also for a negative number, which servers use for an unknown figure. */
export function parseNumber(text: string | undefined): number | undefined {
  const value = parseFloat(text ?? '');
  return Number.isFinite(value) && value >= 0 ? value : undefined;
}

export function getNumberField(
  info: InfoSections,
  name: string,
): number | undefined {
  return parseNumber(getField(info, name));
}

/** Parses a compound INFO value such as `keys=1,expires=0`. */
export function parseInfoAttributes(value: string): Map<string, string> {
  return new Map(
    value.split(',').map((pair) => {
      const [name = '', ...valueParts] = pair.split('=');
      return [name, valueParts.join('=')];
    }),
  );
}
