/** Ten seconds, and the time that the last reading of them may take. */
const WINDOW_MS = 10_500;
const MAX_AGE_MS = 600_000;

/** The recent readings of lifetime counters on one node. A reading of another node replaces them. */
export class ReadingHistory<Reading extends { atMs: number }> {
  private address?: string;
  private readings: Reading[] = [];

  /** `isComparable` returns false if the counters started over between two readings. */
  constructor(
    private readonly isComparable: (
      previous: Reading,
      next: Reading,
    ) => boolean,
  ) {}

  getLatest(address: string): Reading | undefined {
    const latest = this.readings.at(-1);
    const isRecent = latest && Date.now() - latest.atMs <= MAX_AGE_MS;
    return isRecent && address === this.address ? latest : undefined;
  }

  /** Returns the reading to subtract from `reading`: the oldest in the window, or else the previous one. */
  addReading(address: string, reading: Reading): Reading | undefined {
    const previous = this.getLatest(address);
    const earlierReadings =
      previous && this.isComparable(previous, reading) ? this.readings : [];
    const windowReadings = earlierReadings.filter(
      ({ atMs }) => reading.atMs - atMs <= WINDOW_MS,
    );
    this.address = address;
    this.readings = [...windowReadings, reading];
    return windowReadings[0] ?? earlierReadings.at(-1);
  }
}
