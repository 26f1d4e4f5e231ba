import { t } from 'i18next';
import type { FindingLink } from './Finding';

const TARGET_BY_NAME = {
  analysis: 'Analysis',
  slowCalls: { tab: 'latency' },
  commands: { tab: 'latency' },
  clients: { tab: 'clients' },
  replicas: { tab: 'replicas' },
  denials: { tab: 'access' },
  defragmentation: { tab: 'config', parameter: 'defrag' },
  snapshots: { tab: 'config', parameter: 'save' },
  appendOnly: { tab: 'config', parameter: 'append' },
} satisfies Record<string, FindingLink['target']>;

type LinkName = keyof typeof TARGET_BY_NAME;

export function createLink(name: LinkName): FindingLink {
  return { label: t(`findings:links.${name}`), target: TARGET_BY_NAME[name] };
}
