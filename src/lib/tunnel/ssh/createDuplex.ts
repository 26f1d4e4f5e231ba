import { Duplex } from 'readable-stream';
import { asBytes } from '../../bytes/byteString';
import type { RespTransport } from '../../resp/RespTransport';
import { fromBuffer, toBuffer } from './bufferConversion';

/** ssh2 needs a Node stream. It buffers the server's banner until ssh2 reads. */
export function createDuplex(socket: RespTransport): Duplex {
  let pendingOutput = '';

  function flushOutput(): void {
    socket.send(asBytes(pendingOutput));
    pendingOutput = '';
  }

  const duplex = new Duplex({
    allowHalfOpen: false,
    read: () => undefined,
    // ssh2 writes a packet in several pieces; one tick's pieces leave together.
    write(chunk: Buffer, _encoding, callback) {
      if (pendingOutput === '') void Promise.resolve().then(flushOutput);
      pendingOutput += fromBuffer(chunk);
      callback();
    },
  });
  socket.onData((chunk) => duplex.push(toBuffer(chunk)));
  // Ending, unlike destroying, lets ssh2 read what has already arrived.
  socket.onClose(() => duplex.push(null));
  return duplex;
}
