import { Emitter, type Unsubscribe } from '../../src/lib/Emitter';
import type { NetworkMonitor } from '../../src/services/DeviceServices';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new Emitter<boolean>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
