import {
  type Endpoint,
  formatEndpoint,
  isSameEndpoint,
} from '../connection/Connector';
import { Emitter } from '../Emitter';
import type { ClusterLayout, ClusterOutage } from './fetchClusterLayout';
import { SLOT_COUNT } from './getSlot';
import type { LayoutSource } from './LayoutSource';

const FAILOVER_POLL_INTERVAL_MS = 1000;
const MAX_FAILOVER_POLL_COUNT = 60;

function removeDuplicates(endpoints: Endpoint[]): Endpoint[] {
  return [
    ...new Map(
      endpoints.map((endpoint) => [formatEndpoint(endpoint), endpoint]),
    ).values(),
  ];
}

/** Which primary serves each slot. */
export class ClusterTopology {
  /** Fires after each refresh. */
  readonly changes = new Emitter();
  outage?: ClusterOutage;

  private owners: (Endpoint | undefined)[] = [];
  private primaries: Endpoint[] = [];
  private members: Endpoint[] = [];
  private refreshing?: Promise<void>;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private outageTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    private readonly source: LayoutSource,
    layout: ClusterLayout,
  ) {
    this.applyLayout(layout);
    this.watchOutage();
  }

  listPrimaries(): Endpoint[] {
    return this.primaries;
  }

  listMembers(): Endpoint[] {
    return this.members;
  }

  /** For a slot that nobody serves, returns a node that will say so. */
  getOwner(slot: number): Endpoint {
    return this.owners[slot] ?? this.source.endpoint;
  }

  /** Records a MOVED reply. One slot rarely moves alone, so this also refreshes. */
  moveSlot(slot: number, owner: Endpoint): void {
    this.owners[slot] = owner;
    void this.refresh();
  }

  /** Never rejects: if the source fails, another node or a reconnect replaces it. */
  refresh(): Promise<void> {
    this.refreshing ??= this.source
      .fetchLayout()
      .then((layout) => this.applyLayout(layout))
      .catch(() => undefined)
      .finally(() => {
        this.refreshing = undefined;
        this.watchOutage();
        this.changes.emit();
      });
    return this.refreshing;
  }

  /** Refreshes periodically until another node has replaced the failed primary. */
  watchFailover(endpoint: Endpoint, pollCount = MAX_FAILOVER_POLL_COUNT): void {
    const isPrimary = this.primaries.some((primary) =>
      isSameEndpoint(primary, endpoint),
    );
    if (this.isClosed || !isPrimary || pollCount === 0) return;
    this.pollTimer ??= setTimeout(() => {
      void this.refresh().then(() => {
        this.pollTimer = undefined;
        this.watchFailover(endpoint, pollCount - 1);
      });
    }, FAILOVER_POLL_INTERVAL_MS);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.pollTimer);
    clearTimeout(this.outageTimer);
  }

  private watchOutage(): void {
    clearTimeout(this.outageTimer);
    if (this.isClosed || this.outage === undefined) return;
    this.outageTimer = setTimeout(
      () => void this.refresh(),
      FAILOVER_POLL_INTERVAL_MS,
    );
  }

  private applyLayout({ assignments, nodes, outage }: ClusterLayout): void {
    this.outage = outage;
    this.owners = new Array<Endpoint | undefined>(SLOT_COUNT);
    for (const { first, last, primary } of assignments) {
      this.owners.fill(primary, first, last + 1);
    }
    const liveNodes = nodes.filter((node) => !node.isFailing);
    // A primary without slots can hold keys while it imports its first slot.
    const primaries = removeDuplicates([
      ...assignments.map(({ primary }) => primary),
      ...liveNodes
        .filter(({ role }) => role === 'primary')
        .map(({ endpoint }) => endpoint),
    ]);
    this.primaries = primaries.length > 0 ? primaries : [this.source.endpoint];
    this.members = removeDuplicates([
      ...this.primaries,
      ...liveNodes.map(({ endpoint }) => endpoint),
    ]);
  }
}
