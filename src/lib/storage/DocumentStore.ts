import * as v from 'valibot';
import { Emitter } from '../Emitter';
import { getErrorMessage } from '../errors';
import type { KeyValueStorage } from './KeyValueStorage';

/** Names and describes one stored JSON document, `{"version": n, "data": ...}`. */
export interface DocumentFormat<Data> {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, Data>;
  /** By earlier version: a schema that validates its data and transforms it to `Data`. */
  migrations?: Record<number, v.GenericSchema<unknown, Data>>;
}

export interface StorageFailure {
  key: string;
  operation: 'load' | 'save';
  detail: string;
}

const envelopeSchema = v.object({ version: v.number(), data: v.unknown() });

function parseDocument<Data>(text: string, format: DocumentFormat<Data>): Data {
  const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
  const schema =
    version === format.version ? format.schema : format.migrations?.[version];
  if (!schema) {
    throw new Error(`Expected version ${format.version}, found ${version}`);
  }
  return v.parse(schema, data, { abortEarly: true });
}

/**
 * Versioned, validated documents. One that fails to load is reported and never
 * overwritten: what is saved under its key is kept in memory instead.
 */
export class DocumentStore {
  readonly failures = new Emitter<StorageFailure>();
  /** By the key of each unreadable document, the text that was saved in its stead. */
  private readonly substitutes = new Map<string, string | undefined>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns undefined if the document is absent or unreadable. */
  load<Data>(format: DocumentFormat<Data>): Data | undefined {
    const { key } = format;
    try {
      const source = this.substitutes.has(key)
        ? this.substitutes
        : this.storage;
      const text = source.get(key);
      return text === undefined ? undefined : parseDocument(text, format);
    } catch (error) {
      this.substitutes.set(key, undefined);
      const detail = getErrorMessage(error);
      this.failures.emit({ key, operation: 'load', detail });
      return undefined;
    }
  }

  /** Returns false if the storage refused. Call `load` first. */
  save<Data>({ key, version }: DocumentFormat<Data>, data: Data): boolean {
    const target = this.substitutes.has(key) ? this.substitutes : this.storage;
    return this.tryWrite(key, () =>
      target.set(key, JSON.stringify({ version, data })),
    );
  }

  remove(key: string): void {
    this.tryWrite(key, () => {
      this.storage.remove(key);
      this.substitutes.delete(key);
    });
  }

  /** Moves an unreadable document to a backup key, so that `key` can be saved again. */
  archive(key: string): boolean {
    return this.tryWrite(key, () => {
      const text = this.storage.get(key);
      if (text !== undefined) {
        this.storage.set(`${key}.unreadable.${Date.now()}`, text);
        this.storage.remove(key);
      }
      this.substitutes.delete(key);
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
