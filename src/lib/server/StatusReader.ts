import type { CommandExecutor } from '../connection/CommandExecutor';
import { type Endpoint, formatEndpoint } from '../connection/Connector';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { resolveWithin } from '../resolveWithin';
import { fetchMembers, listPrimaryMembers, type Member } from './fetchMembers';
import { NodeProbe, type NodeReading } from './NodeProbe';
import type { SessionLookups } from './NodeSample';

/** How long one cluster node may hold up the figures of the others. */
const NODE_TIMEOUT_MS = 5000;
const MEMBERS_MAX_AGE_MS = 10_000;

/** Has either a reading or `error`. */
interface NodeResult extends Partial<NodeReading> {
  error?: ErrorInfo;
}

export interface NodeStatus extends Member, NodeResult {
  address: string;
  ownLookups?: SessionLookups;
}

export interface PollResult {
  atMs: number;
  isCluster: boolean;
  nodes: NodeStatus[];
  /** Set if no node answered. */
  error?: ErrorInfo;
}

/** Reads every node, with at most one request in flight per node. */
export class StatusReader {
  private readonly probes = new Map<string, NodeProbe>();
  private readonly requests = new Map<string, Promise<NodeResult>>();
  /** The error of each node whose latest request failed or timed out. */
  private readonly failures = new Map<string, ErrorInfo>();
  private members?: { request: Promise<Member[]>; requestedAtMs: number };

  constructor(
    private readonly executor: CommandExecutor,
    private readonly isCluster: boolean,
  ) {}

  /** A node's failure is in its status. Rejects only if the session is not connected. */
  async read(): Promise<NodeStatus[]> {
    const members = await this.listMembers();
    const hasResponsiveNode = members.some(
      ({ endpoint }) => !this.failures.has(formatEndpoint(endpoint)),
    );
    return Promise.all(
      members.map(async (member) => {
        const address = formatEndpoint(member.endpoint);
        const request = this.requestReading(member.endpoint);
        const error = this.failures.get(address);
        // A failed node is retried in the background, so that it delays no other.
        if (error && hasResponsiveNode) return { ...member, address, error };
        const result = await (this.isCluster
          ? this.applyTimeout(request, address)
          : request);
        return { ...member, address, ...result };
      }),
    );
  }

  private async listMembers(): Promise<Member[]> {
    if (!this.isCluster) return listPrimaryMembers(this.executor);
    const nowMs = Date.now();
    // While a node fails, the cluster's view of it is about to change.
    const maxAgeMs = this.failures.size > 0 ? 0 : MEMBERS_MAX_AGE_MS;
    if (
      this.members === undefined ||
      nowMs - this.members.requestedAtMs >= maxAgeMs
    ) {
      const request = fetchMembers(this.executor);
      this.members = { request, requestedAtMs: nowMs };
    }
    return this.members.request;
  }

  private requestReading(endpoint: Endpoint): Promise<NodeResult> {
    const address = formatEndpoint(endpoint);
    const request =
      this.requests.get(address) ??
      this.fetchReading(endpoint).finally(() => this.requests.delete(address));
    this.requests.set(address, request);
    return request;
  }

  private async fetchReading(endpoint: Endpoint): Promise<NodeResult> {
    const address = formatEndpoint(endpoint);
    try {
      const probe =
        this.probes.get(address) ??
        new NodeProbe(this.executor.forNode(endpoint), this.isCluster);
      this.probes.set(address, probe);
      const reading = await probe.read();
      this.failures.delete(address);
      return reading;
    } catch (thrown) {
      const error = toErrorInfo(thrown);
      this.failures.set(address, error);
      return { error };
    }
  }

  private applyTimeout(
    request: Promise<NodeResult>,
    address: string,
  ): Promise<NodeResult> {
    return resolveWithin(request, NODE_TIMEOUT_MS, () => {
      const error: ErrorInfo = {
        code: 'server.nodeTimeout',
        params: { address },
      };
      this.failures.set(address, error);
      return { error };
    });
  }
}
