import type { ByteStream, StreamEvents } from './SocketProvider';

/** Opens a stream once `prerequisite` resolves, unless it was closed meanwhile. */
export function openWhenReady<Value>(
  prerequisite: Promise<Value>,
  events: StreamEvents,
  openStream: (value: Value) => ByteStream,
): ByteStream {
  let stream: ByteStream | undefined;
  let isClosed = false;
  prerequisite
    .then((value) => {
      if (isClosed) return;
      stream = openStream(value);
      // An event listener may have closed it before `openStream` returned.
      if (isClosed) stream.close();
    })
    .catch(events.onClose);
  return {
    write: (data) => stream?.write(data),
    close() {
      isClosed = true;
      stream?.close();
    },
  };
}
