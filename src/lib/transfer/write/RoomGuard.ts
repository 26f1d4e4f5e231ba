import type { ByteString } from '../../bytes/byteString';
import type { CommandExecutor } from '../../connection/CommandExecutor';
import { AppError } from '../../errors';
import {
  checkServerRoom,
  isLargeWrite,
  type KeySize,
  type ServerRoom,
  sumKeySizes,
} from '../../keys/serverRoom';
import type { AskTransferQuestion } from '../TransferOptions';
import { NodeSizes } from './NodeSizes';

/** The server buffers no more than about this much of a transfer at once. */
const REQUEST_BYTE_COUNT = 512 * 1024;

/** `checkServerRoom` takes the largest size for that of a request. */
function splitIntoRequests({ key, byteCount }: KeySize): KeySize[] {
  const length = Math.ceil(byteCount / REQUEST_BYTE_COUNT);
  return Array.from({ length }, () => ({ key, byteCount: byteCount / length }));
}

/** Checks that the destination has memory for all that is still to be written. */
export class RoomGuard {
  private readonly remainingSizes: NodeSizes;
  private readonly acceptedStatuses = new Set<ServerRoom['status']>(['fits']);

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
  async checkRoom(): Promise<void> {
    // Asking again would fill the ACL log with denials of INFO.
    if (this.acceptedStatuses.has('unknown')) return;
    const sizes = this.remainingSizes.listSizes().flatMap(splitIntoRequests);
    const room = await checkServerRoom(this.executor, sizes);
    if (this.acceptedStatuses.has(room.status)) return;
    const requiredByteCount = sumKeySizes(sizes);
    const isAccepted =
      'freeByteCount' in room
        ? await this.ask({ kind: 'shortage', shortage: room })
        : !isLargeWrite(sizes) ||
          (await this.ask({ kind: 'unknownRoom', requiredByteCount }));
    if (!isAccepted) {
      throw new AppError('transfer.cancelled', `The room is ${room.status}`);
    }
    this.acceptedStatuses.add(room.status);
  }
}
