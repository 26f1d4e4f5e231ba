import { CONNECT_TIMEOUT_MS } from '../connection/ClientPool';
import { type Endpoint, isSameEndpoint } from '../connection/Connector';
import { PERMANENT_FAILURES } from '../connection/permanentFailures';
import { hasErrorCode } from '../errors';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import { ServerError } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';
import { type ClusterLayout, fetchClusterLayout } from './fetchClusterLayout';

/** How many other nodes are tried instead of one that has failed. */
export const MAX_PEER_COUNT = 3;

interface LayoutSourceOptions {
  getRunner: (endpoint: Endpoint) => CommandRunner;
  openClient: (endpoint: Endpoint) => Promise<RespClient>;
  listMembers: () => Endpoint[];
  /** Ends the link. */
  onLost: (cause: unknown) => void;
}

/**
 * The node that describes the cluster, and whose socket shows that the network
 * works. If only that node fails, another replaces it and the link stays up.
 */
export class LayoutSource {
  private replacing?: Promise<void>;

  constructor(
    public endpoint: Endpoint,
    private readonly options: LayoutSourceOptions,
  ) {}

  /** If it rejects, the source has been replaced or the link has ended. */
  async fetchLayout(): Promise<ClusterLayout> {
    if (this.replacing) await this.replacing;
    const { endpoint } = this;
    const runner = this.options.getRunner(endpoint);
    try {
      return await fetchClusterLayout({
        endpoint,
        runBatch: (commands) => runner.runBatch(commands),
      });
    } catch (error) {
      if (!(error instanceof ServerError)) {
        await this.handleFailure(endpoint, error);
      }
      throw error;
    }
  }

  /** Does nothing unless `endpoint` is the source. */
  async handleFailure(endpoint: Endpoint, cause: unknown): Promise<void> {
    if (!isSameEndpoint(endpoint, this.endpoint)) return;
    this.replacing ??= this.findReplacement(cause)
      .then((peer) => {
        if (peer) this.endpoint = peer;
        else this.options.onLost(cause);
      })
      .finally(() => (this.replacing = undefined));
    await this.replacing;
  }

  /** Returns undefined if the network failed: no other node answers, or the source answers again. */
  private async findReplacement(cause: unknown): Promise<Endpoint | undefined> {
    if (hasErrorCode(cause, ...PERMANENT_FAILURES)) return undefined;
    const findAnsweringNode = (endpoints: Endpoint[]) =>
      Promise.any(endpoints.map((node) => this.probeNode(node))).catch(
        () => undefined,
      );
    const isSilent = hasErrorCode(cause, 'connection.replyTimeout');
    if (!isSilent && (await findAnsweringNode([this.endpoint]))) {
      return undefined;
    }
    return findAnsweringNode(
      this.options
        .listMembers()
        .filter((member) => !isSameEndpoint(member, this.endpoint))
        .slice(0, MAX_PEER_COUNT),
    );
  }

  /** The address of a former node may have passed to a server that is in no cluster. */
  private async probeNode(endpoint: Endpoint): Promise<Endpoint> {
    const client = await this.options.openClient(endpoint);
    try {
      const options = { timeoutMs: CONNECT_TIMEOUT_MS };
      await runCommand(client, ['CLUSTER', 'SLOTS'], options);
      return endpoint;
    } finally {
      client.close();
    }
  }
}
