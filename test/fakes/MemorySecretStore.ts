import type { SecretStore } from '../../src/lib/connection/SecretStore';

type Operation = keyof SecretStore;

const REFUSAL_MESSAGE = 'The secure store refused access.';

export class MemorySecretStore implements SecretStore {
  readonly secrets: Map<string, string>;
  private readonly remainingCallCounts = new Map<Operation, number>();

  constructor(initialSecrets: Record<string, string> = {}) {
    this.secrets = new Map(Object.entries(initialSecrets));
  }

  /** Makes `operation` reject, once `afterCallCount` more calls have succeeded. */
  refuse(operation: Operation, { afterCallCount = 0 } = {}): void {
    this.remainingCallCounts.set(operation, afterCallCount);
  }

  allowAll(): void {
    this.remainingCallCounts.clear();
  }

  async get(ref: string): Promise<string | undefined> {
    this.checkAccess('get');
    return this.secrets.get(ref);
  }

  async set(ref: string, value: string): Promise<void> {
    this.checkAccess('set');
    this.secrets.set(ref, value);
  }

  async remove(ref: string): Promise<void> {
    this.checkAccess('remove');
    this.secrets.delete(ref);
  }

  async listRefs(): Promise<string[]> {
    this.checkAccess('listRefs');
    return [...this.secrets.keys()];
  }

  private checkAccess(operation: Operation): void {
    const remaining = this.remainingCallCounts.get(operation) ?? Infinity;
    if (remaining === 0) throw new Error(REFUSAL_MESSAGE);
    this.remainingCallCounts.set(operation, remaining - 1);
  }
}
