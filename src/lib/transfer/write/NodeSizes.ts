import type { ByteString } from '../../bytes/byteString';
import type { CommandExecutor } from '../../connection/CommandExecutor';
import { formatEndpoint } from '../../connection/Connector';
import type { KeySize } from '../../keys/keySizes';

/** Sums sizes by node. One key of each node stands for it. */
export class NodeSizes {
  private readonly sizesByAddress = new Map<string, KeySize>();

  constructor(private readonly executor: CommandExecutor) {}

  addSize(key: ByteString, byteCount: number): void {
    const address = formatEndpoint(this.executor.locateKey(key));
    const size = this.sizesByAddress.get(address);
    if (size) size.byteCount += byteCount;
    else this.sizesByAddress.set(address, { key, byteCount });
  }

  listSizes(): KeySize[] {
    return [...this.sizesByAddress.values()].filter(
      ({ byteCount }) => byteCount > 0,
    );
  }
}
