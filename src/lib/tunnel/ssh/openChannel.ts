import type { Client, ClientChannel } from 'ssh2';
import type { Endpoint } from '../../connection/Connector';
import {
  LOOPBACK_HOST,
  type ByteStream,
  type StreamEvents,
} from '../SocketProvider';
import { createEndpointError } from '../transportErrors';
import { fromBuffer, toBuffer } from './bufferConversion';
import { createSlicedWriter } from './createSlicedWriter';

/** Opens a direct-tcpip channel to `endpoint`. */
export function openChannel(
  client: Client,
  endpoint: Endpoint,
  events: StreamEvents,
): ByteStream {
  let channel: ClientChannel | undefined;
  let isClosed = false;

  function handleResponse(error: Error | undefined, stream: ClientChannel) {
    if (error) {
      return events.onClose(
        createEndpointError(
          'transport.sshForwardingFailed',
          endpoint,
          error.message,
        ),
      );
    }
    channel = stream;
    channel.on('error', events.onClose);
    channel.on('end', () => events.onClose());
    channel.on('data', (chunk: Buffer) => events.onData(fromBuffer(chunk)));
    if (isClosed) channel.close();
    else events.onOpen();
  }

  client.forwardOut(
    LOOPBACK_HOST,
    0,
    endpoint.host,
    endpoint.port,
    handleResponse,
  );
  return {
    write: createSlicedWriter((slice, onWritten) => {
      if (!isClosed) channel?.write(toBuffer(slice), onWritten);
    }),
    close() {
      isClosed = true;
      channel?.close();
    },
  };
}
