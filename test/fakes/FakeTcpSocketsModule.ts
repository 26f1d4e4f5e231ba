import { DeviceEventEmitter } from 'react-native';

type Options = Record<string, unknown>;

const CONNECTION = { localAddress: '127.0.0.1', localPort: 50_000 };

/**
 * Stands in for react-native-tcp-socket's native module, below its real
 * JavaScript. As on Android, a call on a socket that is not open throws, and
 * `destroy` is ignored until the socket is registered.
 */
export class FakeTcpSocketsModule {
  readonly openIds = new Set<number>();
  writes: { id: number; base64: string; messageId: number }[] = [];
  /** The most recent `connect` or `listen` call. */
  lastCall?: { id: number; options: Options };
  tlsOptions?: Options;

  reset(): void {
    this.openIds.clear();
    this.writes = [];
    this.lastCall = undefined;
    this.tlsOptions = undefined;
  }

  /** Sends a native event, by default for the socket of `lastCall`. */
  emit(name: string, payload: Options = {}): void {
    const event = { id: this.lastCall?.id, connection: CONNECTION, ...payload };
    if (['connect', 'handshake', 'listening'].includes(name)) {
      this.openIds.add(event.id as number);
    }
    DeviceEventEmitter.emit(name, event);
  }

  acceptSocket(id: number): void {
    this.openIds.add(id);
    this.emit('connection', { info: { id, connection: CONNECTION } });
  }

  connect = (id: number, _host: string, _port: number, options: Options) => {
    this.lastCall = { id, options };
  };
  listen = (id: number, options: Options) => {
    this.lastCall = { id, options };
  };
  startTLS = (_id: number, options: Options) => {
    this.tlsOptions = options;
  };
  write = (id: number, base64: string, messageId: number) => {
    this.assertOpen(id);
    this.writes.push({ id, base64, messageId });
  };
  setNoDelay = (id: number) => this.assertOpen(id);
  end = (id: number) => this.openIds.delete(id);
  destroy = this.end;
  close = (id: number) => {
    this.assertOpen(id);
    this.openIds.delete(id);
  };
  addListener = () => undefined;
  removeListeners = () => undefined;

  private assertOpen(id: number): void {
    if (!this.openIds.has(id)) throw new Error(`No socket with id ${id}`);
  }
}
