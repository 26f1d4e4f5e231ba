import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cpu from 'lucide-react-native/icons/cpu';
import GitFork from 'lucide-react-native/icons/git-fork';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import List from 'lucide-react-native/icons/list';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '../../../components/ui';
import { identifyProduct } from '../../../lib/connection/serverProfile';
import { formatSize } from '../../../lib/format';
import {
  getField,
  getNumberField,
  type InfoSections,
} from '../../../lib/server/parseInfo';

export interface InfoSection {
  name: string;
  title: string;
  icon: IconComponent;
  summary?: string;
  /** The fields that come first, and that a collapsed card shows on wide windows. */
  keyFieldNames: readonly string[];
  fields: ReadonlyMap<string, string>;
}

export function describeProduct(info: InfoSections): string | undefined {
  const product = identifyProduct(info);
  return product && `${product.name} ${product.version}`;
}

function describeReplication(info: InfoSections): string | undefined {
  const linkStatus = getField(info, 'master_link_status');
  if (linkStatus === 'up') return t('server:sections.replicaUp');
  if (linkStatus !== undefined) return t('server:sections.replicaDown');
  const count = getNumberField(info, 'connected_slaves');
  return count === undefined
    ? undefined
    : t('server:sections.primary', { count });
}

function listKnownSections(info: InfoSections) {
  const describeNumber = (
    fieldName: string,
    describe: (value: number) => string,
  ) => {
    const value = getNumberField(info, fieldName);
    return value === undefined ? undefined : describe(value);
  };
  return [
    {
      name: 'server',
      icon: Server,
      summary: describeProduct(info),
      keyFieldNames: ['os', 'tcp_port', 'process_id', 'uptime_in_seconds'],
    },
    {
      name: 'replication',
      icon: GitFork,
      summary: describeReplication(info),
      keyFieldNames: [
        'role',
        'connected_slaves',
        'master_host',
        'master_link_status',
        'master_repl_offset',
        'repl_backlog_size',
      ],
    },
    {
      name: 'clients',
      icon: Users,
      summary: describeNumber('connected_clients', (count) =>
        t('server:sections.connected', { count }),
      ),
      keyFieldNames: [
        'connected_clients',
        'blocked_clients',
        'tracking_clients',
        'maxclients',
      ],
    },
    {
      name: 'memory',
      icon: MemoryStick,
      summary: describeNumber('used_memory', formatSize),
      keyFieldNames: [
        'used_memory_peak',
        'used_memory_rss',
        'mem_fragmentation_ratio',
        'maxmemory_policy',
      ],
    },
    {
      name: 'stats',
      icon: Activity,
      summary: describeNumber('total_commands_processed', (count) =>
        t('server:sections.commands', { count }),
      ),
      keyFieldNames: [
        'keyspace_hits',
        'keyspace_misses',
        'expired_keys',
        'rejected_connections',
      ],
    },
    {
      name: 'persistence',
      icon: HardDrive,
      summary: describeNumber('rdb_changes_since_last_save', (count) =>
        t('server:sections.unsaved', { count }),
      ),
      keyFieldNames: [
        'rdb_last_save_time',
        'rdb_last_bgsave_status',
        'aof_enabled',
        'aof_last_write_status',
      ],
    },
    { name: 'cpu', icon: Cpu, keyFieldNames: [] },
    { name: 'errorstats', icon: CircleAlert, keyFieldNames: [] },
  ] as const;
}

/** Returns the sections of `info`, known ones first. The keyspace has its own table. */
export function listInfoSections(info: InfoSections): InfoSection[] {
  const knownSections = listKnownSections(info).flatMap((section) => {
    const fields = info.get(section.name);
    const title = t(`server:sections.${section.name}`);
    return fields?.size ? [{ ...section, title, fields }] : [];
  });
  const listedNames = ['keyspace', ...knownSections.map(({ name }) => name)];
  const otherSections = [...info]
    .filter(([name, fields]) => fields.size > 0 && !listedNames.includes(name))
    .map(([name, fields]) => ({
      name,
      title: name.charAt(0).toUpperCase() + name.slice(1) || 'INFO',
      icon: List,
      keyFieldNames: [],
      fields,
    }));
  return [...knownSections, ...otherSections];
}
