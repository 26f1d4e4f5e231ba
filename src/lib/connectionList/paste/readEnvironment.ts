import type { Option } from './Option';
import { isShellVariable, splitShellWords } from './shellWords';

const COMMENT_LINE = /^[ \t]*#.*/gm;
/** A value ends at a comment, a line break or the next assignment, since a one-line field joins the lines. */
const ASSIGNMENT =
  /(?:^|\s)([A-Za-z_]\w*)[ \t]*(?:=|:(?=\s))([ \t]*"(?:\\.|[^"\\])*"|[ \t]*'[^']*'|.*?)(?=\s(?:#|(?:export |- )?[A-Z][A-Z\d_]*(?:=|: ))|$)/gm;
/** Captures the option in `REDIS_HOST`, `REDISHOST`, `SPRING_REDIS_HOST` or `REDISCLI_AUTH`. */
const VARIABLE_NAME = /(?:REDIS|VALKEY|KEYDB)(?:CLI(?=_))?_?(\w+)$/i;
const SERVER_URL = /^(redis|valkey)[a-z+-]*:\/\//;

function readValue(text: string): string {
  if (/^["']/.test(text)) return splitShellWords(text).join(' ');
  // Laravel writes an absent value as `null`.
  return text === 'null' ? '' : text;
}

/** Reads the server's variables among the lines of a shell, a .env file or a Compose file. Returns undefined if there are none. */
export function readEnvironment(text: string): Option[] | undefined {
  const assignments = text.replace(COMMENT_LINE, '').matchAll(ASSIGNMENT);
  const options = [...assignments].flatMap(
    ([, label = '', valueText = '']): Option | [] => {
      const name = VARIABLE_NAME.exec(label)?.[1];
      if (name === undefined) return [];
      const value = readValue(valueText.trim());
      if (isShellVariable(value, text)) return { value, label };
      return { name: SERVER_URL.test(value) ? 'url' : name, value, label };
    },
  );
  return options.length > 0 ? options : undefined;
}
