import type { ByteString } from '../../bytes/byteString';
import type { CommandExecutor } from '../../connection/CommandExecutor';
import { AppError } from '../../errors';
import { checkHeadroom, type Headroom } from '../../keys/headroom';
import { isLargeWrite, type KeySize, sumKeySizes } from '../../keys/keySizes';
import type { AskTransferQuestion } from '../TransferOptions';
import { NodeSizes } from './NodeSizes';

/** The server buffers no more than about this much of a transfer at once. */
const REQUEST_BYTE_COUNT = 512 * 1024;

/** `checkHeadroom` takes the largest size for that of a request. */
function splitIntoRequests({ key, byteCount }: KeySize): KeySize[] {
  const length = Math.ceil(byteCount / REQUEST_BYTE_COUNT);
  return Array.from({ length }, () => ({ key, byteCount: byteCount / length }));
}

/** Checks that the destination has memory for all that is still to be written. */
export class HeadroomGuard {
  private readonly remainingSizes: NodeSizes;
  private readonly acceptedStatuses = new Set<Headroom['status']>(['fits']);

  constructor(
    private readonly executor: CommandExecutor,
    sizes: readonly KeySize[],
    private readonly ask: AskTransferQuestion,
  ) {
    this.remainingSizes = new NodeSizes(executor);
    for (const size of sizes)
      this.remainingSizes.addSize(size.key, size.byteCount);
  }

  markWritten(key: ByteString, byteCount: number): void {
    this.remainingSizes.addSize(key, -byteCount);
  }

  /** Asks once for each kind of risk. Throws `transfer.cancelled` if the user declines. */
  async checkHeadroom(): Promise<void> {
    // Asking again would fill the ACL log with denials of INFO.
    if (this.acceptedStatuses.has('unknown')) return;
    const sizes = this.remainingSizes.listSizes().flatMap(splitIntoRequests);
    const headroom = await checkHeadroom(this.executor, sizes);
    if (this.acceptedStatuses.has(headroom.status)) return;
    const requiredByteCount = sumKeySizes(sizes);
    const isAccepted =
      'freeByteCount' in headroom
        ? await this.ask({ kind: 'shortage', shortage: headroom })
        : !isLargeWrite(sizes) ||
          (await this.ask({ kind: 'unknownHeadroom', requiredByteCount }));
    if (!isAccepted) {
      throw new AppError(
        'transfer.cancelled',
        `The headroom is ${headroom.status}`,
      );
    }
    this.acceptedStatuses.add(headroom.status);
  }
}
