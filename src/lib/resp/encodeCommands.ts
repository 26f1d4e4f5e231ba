import { asBytes, type ByteString } from '../bytes/byteString';

/**
 * A command name and its arguments. Each string is sent as one byte per
 * character, so it is an ASCII literal or a ByteString: pass users' text
 * through `encodeUtf8` first.
 */
export type Command = readonly (string | number)[];

const WIDE_CHARACTER = /[\u0100-\uffff]/;

/** Ends the previous line and announces `length` bytes. */
function formatBulkHeader(length: number): string {
  return `\r\n$${length}\r\n`;
}

/** Formatting a header for each argument takes half of the encoder's time. */
const BULK_HEADERS = Array.from({ length: 256 }, (_, length) =>
  formatBulkHeader(length),
);

export function encodeCommands(commands: readonly Command[]): ByteString {
  let output = '';
  for (const command of commands) {
    // A server sends no reply to an empty array, which would break reply pairing.
    if (command.length === 0) throw new RangeError('command is empty');
    output += '*' + command.length;
    for (const argument of command) {
      const bytes = typeof argument === 'string' ? argument : String(argument);
      output += BULK_HEADERS[bytes.length] ?? formatBulkHeader(bytes.length);
      output += bytes;
    }
    output += '\r\n';
  }
  if (WIDE_CHARACTER.test(output)) {
    throw new RangeError('commands contain text that is not UTF-8 encoded');
  }
  return asBytes(output);
}
