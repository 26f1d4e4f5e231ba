import { decodeUtf8 } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { type Endpoint, formatEndpoint } from '../connection/Connector';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import { expectBytes } from '../resp/reply';
import { fetchMembers, listPrimaryMembers, type Member } from './fetchMembers';
import { type InfoSections, parseInfo } from './parseInfo';

/** How long one cluster node may hold up the figures of the others. */
const NODE_TIMEOUT_MS = 5000;
const MEMBERS_MAX_AGE_MS = 10_000;

/** Has either `info` or `error`. */
interface InfoResult {
  info?: InfoSections;
  error?: ErrorInfo;
}

export interface NodeStatus extends Member, InfoResult {
  address: string;
}

export interface PollResult {
  atMs: number;
  nodes: NodeStatus[];
  /** Set if no node answered. */
  error?: ErrorInfo;
}

/** Reads INFO from every node, with at most one request in flight per node. */
export class StatusReader {
  private readonly requests = new Map<string, Promise<InfoResult>>();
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
        const request = this.requestInfo(member.endpoint);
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
    if (
      this.members === undefined ||
      nowMs - this.members.requestedAtMs > MEMBERS_MAX_AGE_MS
    ) {
      const request = fetchMembers(this.executor);
      this.members = { request, requestedAtMs: nowMs };
    }
    return this.members.request;
  }

  private requestInfo(endpoint: Endpoint): Promise<InfoResult> {
    const address = formatEndpoint(endpoint);
    const request =
      this.requests.get(address) ??
      this.fetchInfo(endpoint).finally(() => this.requests.delete(address));
    this.requests.set(address, request);
    return request;
  }

  private async fetchInfo(endpoint: Endpoint): Promise<InfoResult> {
    const address = formatEndpoint(endpoint);
    try {
      const reply = await runCommand(this.executor.forNode(endpoint), ['INFO']);
      this.failures.delete(address);
      return { info: parseInfo(decodeUtf8(expectBytes(reply))) };
    } catch (thrown) {
      const error = toErrorInfo(thrown);
      this.failures.set(address, error);
      return { error };
    }
  }

  private applyTimeout(
    request: Promise<InfoResult>,
    address: string,
  ): Promise<InfoResult> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        const error: ErrorInfo = {
          code: 'server.nodeTimeout',
          params: { address },
        };
        this.failures.set(address, error);
        resolve({ error });
      }, NODE_TIMEOUT_MS);
      void request.then((result) => {
        clearTimeout(timer);
        resolve(result);
      });
    });
  }
}
