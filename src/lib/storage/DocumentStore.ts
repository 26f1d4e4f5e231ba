import * as v from 'valibot';
import { Emitter } from '../Emitter';
import { getErrorMessage } from '../errors';
import type { KeyValueStorage } from './KeyValueStorage';

/** Names and describes one stored JSON document, `{"version": n, "data": ...}`. */
export interface DocumentFormat<Data> {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, Data>;
}

export interface StorageFailure {
  key: string;
  operation: 'load' | 'save';
  detail: string;
}

/** Versioned, validated documents. One that fails to load is reported and never overwritten. */
export class DocumentStore {
  readonly failures = new Emitter<StorageFailure>();
  private readonly unreadableKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns undefined if the document is absent or unreadable. */
  load<Data>({ key, version, schema }: DocumentFormat<Data>): Data | undefined {
    try {
      const text = this.storage.get(key);
      if (text === undefined) return undefined;
      const envelope = v.object({ version: v.literal(version), data: schema });
      return v.parse(envelope, JSON.parse(text), { abortEarly: true }).data;
    } catch (error) {
      this.unreadableKeys.add(key);
      const detail = getErrorMessage(error);
      this.failures.emit({ key, operation: 'load', detail });
      return undefined;
    }
  }

  /** Returns false if nothing was written. Call `load` first. */
  save<Data>({ key, version }: DocumentFormat<Data>, data: Data): boolean {
    if (this.unreadableKeys.has(key)) return false;
    return this.tryWrite(key, () =>
      this.storage.set(key, JSON.stringify({ version, data })),
    );
  }

  remove(key: string): void {
    this.tryWrite(key, () => this.storage.remove(key));
  }

  /** Moves an unreadable document to a backup key, so that `key` can be saved again. */
  archive(key: string): boolean {
    return this.tryWrite(key, () => {
      const text = this.storage.get(key);
      if (text !== undefined) {
        this.storage.set(`${key}.unreadable.${Date.now()}`, text);
        this.storage.remove(key);
      }
      this.unreadableKeys.delete(key);
    });
  }

  private tryWrite(key: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      const detail = getErrorMessage(error);
      this.failures.emit({ key, operation: 'save', detail });
      return false;
    }
  }
}
