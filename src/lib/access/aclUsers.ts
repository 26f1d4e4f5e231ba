import type { ByteString } from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import { SECRET_MASK } from '../cli/maskSecrets';
import type { CommandRunner } from '../resp/CommandRunner';
import { expectBytesArray } from '../resp/reply';

export interface AclUser {
  name: string;
  /** The user of this connection. */
  isCurrent: boolean;
  /** `impossible` if the user is on, but has neither a password nor `nopass`. */
  signIn: 'off' | 'open' | 'password' | 'impossible';
  /** The user's own rules, then those of each selector. A command has to satisfy one set whole. */
  ruleSets: string[][];
  /** The rules as ACL LIST gives them, with password hashes masked. */
  rules: string;
}

function splitSelectors(rules: readonly string[]): string[][] {
  const ownRules: string[] = [];
  const selectors: string[][] = [];
  for (const rule of rules) {
    if (rule.startsWith('(')) selectors.push([]);
    const selector = selectors.at(-1);
    // A selector ends with a command rule. A pattern may itself end with a parenthesis.
    if (selector)
      selector.push(rule.replace(/^\(/, '').replace(/^([+-].*)\)$/, '$1'));
    else ownRules.push(rule);
  }
  return [ownRules, ...selectors];
}

function getSignIn(rules: readonly string[]): AclUser['signIn'] {
  if (!rules.includes('on')) return 'off';
  if (rules.includes('nopass')) return 'open';
  return rules.some((rule) => rule.startsWith('#')) ? 'password' : 'impossible';
}

/** Parses a line of ACL LIST, such as `user app on #5e88… ~app:* -@all +@read`. */
export function parseAclUser(line: ByteString, currentName?: string): AclUser {
  const [, name = '', ...words] = toDisplayText(line).split(/ +/);
  const rules = words.map((rule) =>
    rule.startsWith('#') ? `#${SECRET_MASK}` : rule,
  );
  return {
    name,
    isCurrent: name === currentName,
    signIn: getSignIn(rules),
    ruleSets: splitSelectors(rules),
    rules: rules.join(' '),
  };
}

/** The connection's own user comes first. */
export async function fetchAclUsers(node: CommandRunner): Promise<AclUser[]> {
  const [list, whoami] = await node.runBatch([
    ['ACL', 'LIST'],
    ['ACL', 'WHOAMI'],
  ]);
  const currentName =
    typeof whoami === 'string' ? toDisplayText(whoami) : undefined;
  return expectBytesArray(list)
    .map((line) => parseAclUser(line, currentName))
    .sort(
      (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
    );
}
