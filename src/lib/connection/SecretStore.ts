/** The device's secure store. Each method rejects if the store refuses. */
export interface SecretStore {
  get(ref: string): Promise<string | undefined>;
  set(ref: string, value: string): Promise<void>;
  remove(ref: string): Promise<void>;
  listRefs(): Promise<string[]>;
}
