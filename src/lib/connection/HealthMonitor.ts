import { toErrorInfo } from '../errors';
import type { ServerError } from '../resp/reply';
import { SILENCE_MS } from '../resp/RespClient';
import { startReplyTimer } from '../resp/startReplyTimer';
import { type Endpoint, formatEndpoint } from './Connector';
import type { Link } from './openLink';
import {
  blocksReads,
  fetchCondition,
  type NodeCondition,
  readCondition,
  type ServerCondition,
} from './serverCondition';

const CONDITION_POLL_INTERVAL_MS = 1000;
/** These last until someone acts, so they are checked less often. */
const PERSISTENT_KINDS = ['primaryDown', 'persistenceFailed', 'outOfMemory'];
const PERSISTENT_POLL_INTERVAL_MS = 3000;

interface NodeState {
  endpoint: Endpoint;
  condition?: NodeCondition;
  hasRefusedForMemory?: boolean;
  isSilent?: boolean;
  isChecking?: boolean;
  pollTimer?: ReturnType<typeof setTimeout>;
}

interface HealthListener {
  onChange: (condition: ServerCondition | undefined) => void;
  /** Called when reads work again. */
  onRecovery: () => void;
}

/**
 * Finds the condition of a link's servers. It sends nothing to a healthy one:
 * it checks a server that refused a command or left one unanswered, and polls
 * it until the condition ends.
 */
export class HealthMonitor {
  private readonly nodes = new Map<string, NodeState>();
  private readonly controller = new AbortController();
  private publishedJson?: string;
  private wereReadsBlocked = false;

  constructor(
    private readonly link: Link,
    private readonly listener: HealthListener,
  ) {}

  /** Runs until the pool closes. */
  start(): void {
    const { link } = this;
    const { pool } = link;
    pool.closed.subscribe(() => {
      this.controller.abort();
      for (const { pollTimer } of this.nodes.values()) clearTimeout(pollTimer);
    });
    pool.stateErrors.subscribe(({ endpoint, error }) =>
      this.handleStateError(this.getNode(endpoint), error),
    );
    // On a link this slow, every request would count as silent.
    if (link.roundTripMs < SILENCE_MS / 2) {
      pool.silences.subscribe(
        (endpoint) => void this.checkNode(this.getNode(endpoint)),
      );
    }
    link.routing.cluster?.changes.subscribe(() => this.publishCondition());
    this.setCondition(this.getNode(link.endpoint), link.condition);
  }

  private getNode(endpoint: Endpoint): NodeState {
    const address = formatEndpoint(endpoint);
    const node = this.nodes.get(address) ?? { endpoint };
    this.nodes.set(address, node);
    return node;
  }

  private handleStateError(node: NodeState, error: ServerError): void {
    if (error.prefix === 'CLUSTERDOWN') return void this.link.routing.refresh();
    if (error.prefix === 'READONLY') return;
    if (error.prefix === 'OOM') node.hasRefusedForMemory = true;
    if (node.condition || node.isChecking) return;
    const condition = readCondition({ replies: [error] });
    if (condition) this.setCondition(node, condition);
    else void this.checkNode(node);
  }

  private async checkNode(node: NodeState): Promise<void> {
    const { signal } = this.controller;
    if (node.isChecking || signal.aborted) return;
    const { endpoint, hasRefusedForMemory = false } = node;
    node.isChecking = true;
    clearTimeout(node.pollTimer);
    const startedAt = Date.now();
    const cancelTimer = startReplyTimer(SILENCE_MS, () => {
      node.isSilent = this.link.pool.getLastDataTime(endpoint) <= startedAt;
      this.publishCondition();
    });

    const condition = await fetchCondition(this.link.getProbeRunner(endpoint), {
      signal,
      hasRefusedForMemory,
      waitingClientIds: this.link.pool.listWaitingClientIds(endpoint),
    }).catch((error: unknown) => {
      // A busy server refuses the SELECT that a new socket needs.
      const { code, cause } = toErrorInfo(error);
      const isBusy = (cause?.code ?? code) === 'connection.busy';
      return isBusy ? node.condition : undefined;
    });
    cancelTimer();
    node.isChecking = node.isSilent = false;
    node.hasRefusedForMemory &&= condition !== undefined;
    this.setCondition(node, condition);
  }

  private setCondition(node: NodeState, condition?: NodeCondition): void {
    if (this.controller.signal.aborted) return;
    node.condition = condition;
    if (condition) {
      node.pollTimer = setTimeout(
        () => void this.checkNode(node),
        PERSISTENT_KINDS.includes(condition.kind)
          ? PERSISTENT_POLL_INTERVAL_MS
          : CONDITION_POLL_INTERVAL_MS,
      );
    }
    this.publishCondition();
  }

  private listConditions(): ServerCondition[] {
    const outage = this.link.routing.cluster?.outage;
    const conditions: ServerCondition[] = outage
      ? [{ kind: 'clusterDown', ...outage }]
      : [];
    for (const { endpoint, condition, isSilent } of this.nodes.values()) {
      if (isSilent) conditions.push({ kind: 'unresponsive', endpoint });
      if (condition) conditions.push({ ...condition, endpoint });
    }
    return conditions;
  }

  private publishCondition(): void {
    if (this.controller.signal.aborted) return;
    const conditions = this.listConditions();
    const json = JSON.stringify(conditions[0]);
    if (json !== this.publishedJson) this.listener.onChange(conditions[0]);
    this.publishedJson = json;

    const areReadsBlocked = conditions.some(blocksReads);
    const hasRecovered = this.wereReadsBlocked && !areReadsBlocked;
    this.wereReadsBlocked = areReadsBlocked;
    if (hasRecovered) this.listener.onRecovery();
  }
}
