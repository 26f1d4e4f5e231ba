import { t } from 'i18next';

const KEY_RULE = /^(?:%(RW?|WR?))?~(.*)$/;

function describeCommand(name: string): string {
  if (name === '@all') return t('access:rules.allCommands');
  return name.startsWith('@')
    ? t('access:rules.category', { name: name.slice(1) })
    : name.replace('|', ' ').toUpperCase();
}

/** A later rule overrides an earlier one, so the sentence keeps their order. */
function describeCommands(rules: readonly string[]): string {
  const runs: { isAllowed: boolean; names: string[] }[] = [];
  for (const rule of rules.filter((item) => /^[+-]/.test(item))) {
    const isAllowed = rule.startsWith('+');
    const name = rule.slice(1);
    if (name === '@all') runs.length = 0;
    const run = runs.at(-1);
    if (run?.isAllowed === isAllowed) run.names.push(describeCommand(name));
    else if (run || isAllowed) {
      runs.push({ isAllowed, names: [describeCommand(name)] });
    }
  }
  const [firstRun, ...laterRuns] = runs;
  if (firstRun === undefined) return t('access:rules.noCommands');
  const commands = laterRuns.reduce(
    (earlier, { isAllowed, names }) =>
      t(`access:rules.${isAllowed ? 'plus' : 'except'}`, {
        earlier,
        names: names.join(', '),
      }),
    firstRun.names.join(', '),
  );
  return t('access:rules.commands', { commands });
}

function describeKeys(rules: readonly string[]): string {
  if (rules.includes('~*')) return t('access:rules.allKeys');
  const patterns = rules.flatMap((rule) => {
    const [, access, pattern] = KEY_RULE.exec(rule) ?? [];
    if (pattern === undefined) return [];
    if (access === 'R') return t('access:rules.readOnly', { pattern });
    return access === 'W' ? t('access:rules.writeOnly', { pattern }) : pattern;
  });
  return patterns.length === 0
    ? t('access:rules.noKeys')
    : t('access:rules.keys', { patterns: patterns.join(', ') });
}

/** Gives no sentence on a server that has no rules for channels. */
function describeChannels(rules: readonly string[]): string[] {
  if (rules.includes('&*')) return [t('access:rules.allChannels')];
  const patterns = rules
    .filter((rule) => rule.startsWith('&'))
    .map((rule) => rule.slice(1));
  if (patterns.length > 0) {
    return [t('access:rules.channels', { patterns: patterns.join(', ') })];
  }
  return rules.includes('resetchannels') ? [t('access:rules.noChannels')] : [];
}

function describeDatabases(rules: readonly string[]): string[] {
  if (rules.includes('resetdbs')) return [t('access:rules.noDatabases')];
  return rules
    .filter((rule) => rule.startsWith('db='))
    .map((rule) =>
      t('access:rules.databases', {
        indexes: rule.slice('db='.length).split(',').join(', '),
      }),
    );
}

/** Says what one of a user's `ruleSets` permits. */
export function describeRules(rules: readonly string[]): string {
  return [
    describeCommands(rules),
    describeKeys(rules),
    ...describeChannels(rules),
    ...describeDatabases(rules),
  ].join(' ');
}
