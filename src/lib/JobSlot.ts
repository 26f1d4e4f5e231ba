/** Runs one job at a time: starting another aborts the last. */
export class JobSlot {
  private controller?: AbortController;

  start(): AbortSignal {
    this.abort();
    this.controller = new AbortController();
    return this.controller.signal;
  }

  abort(): void {
    this.controller?.abort();
  }

  /** True until another job starts, also after an abort. */
  isLatest(signal: AbortSignal): boolean {
    return this.controller?.signal === signal;
  }
}
