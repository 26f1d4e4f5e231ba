/** The device's storage for everything but secrets. A method throws if the storage fails. */
export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}
