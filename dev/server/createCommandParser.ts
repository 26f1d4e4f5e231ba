import RedisParser from 'redis-parser';

/**
 * Returns a function that consumes a client's byte stream and reports each
 * command, one character per byte. It shares no code with the app's decoder.
 */
export function createCommandParser(
  onCommand: (command: string[]) => void,
): (chunk: Buffer) => void {
  const parser = new RedisParser({
    returnBuffers: true,
    returnReply: (parts: Buffer[]) =>
      onCommand(parts.map((part) => part.toString('latin1'))),
    returnError: (error) => {
      throw error;
    },
  });
  return (chunk) => parser.execute(chunk);
}
