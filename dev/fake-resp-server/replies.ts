/** A plain string is a bulk string, with one character per byte. */
export type Reply = string | number | null | Reply[] | { encoded: string };

/** Its message, which starts with the error code, becomes an error reply. */
export class CommandError extends Error {}

export const createStatus = (text: string): Reply => ({
  encoded: `+${text}\r\n`,
});

export const createError = (message: string): Reply => ({
  encoded: `-${message.replace(/[\r\n]/g, ' ')}\r\n`,
});

export const OK = createStatus('OK');
export const NIL_ARRAY: Reply = { encoded: '*-1\r\n' };

export function encodeReply(reply: Reply): string {
  if (reply === null) return '$-1\r\n';
  if (typeof reply === 'number') return `:${reply}\r\n`;
  if (typeof reply === 'string') return `$${reply.length}\r\n${reply}\r\n`;
  if (!Array.isArray(reply)) return reply.encoded;
  return `*${reply.length}\r\n${reply.map(encodeReply).join('')}`;
}
