import { asBytes, type ByteString } from '../bytes/byteString';

/**
 * A command name and its arguments. Each string is sent as one byte per
 * character, so it is an ASCII literal or a ByteString: pass users' text
 * through `encodeUtf8` first.
 */
export type Command = readonly (string | number)[];

const WIDE_CHARACTER = /[\u0100-\uffff]/;

export function encodeCommands(commands: readonly Command[]): ByteString {
  let output = '';
  for (const command of commands) {
    // A server sends no reply to an empty array, which would break reply pairing.
    if (command.length === 0) throw new RangeError('command is empty');
    output += '*' + command.length + '\r\n';
    for (const argument of command) {
      const bytes = typeof argument === 'string' ? argument : String(argument);
      output += '$' + bytes.length + '\r\n' + bytes + '\r\n';
    }
  }
  if (WIDE_CHARACTER.test(output)) {
    throw new RangeError('commands contain text that is not UTF-8 encoded');
  }
  return asBytes(output);
}
