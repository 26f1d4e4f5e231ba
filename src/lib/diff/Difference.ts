/** Display text. */
export interface DiffSpan {
  text: string;
  /** False for the context that both versions share. */
  isChanged: boolean;
}

export interface Difference {
  /** Undefined if the difference is the whole value. */
  location?:
    | { kind: 'path'; path: string }
    | { kind: 'line'; lineNumber: number }
    | { kind: 'offset'; offset: number }
    | { kind: 'format' };
  /** Undefined for an addition. */
  before?: DiffSpan[];
  /** Undefined for a removal. */
  after?: DiffSpan[];
}

export const MAX_DIFFERENCE_COUNT = 1000;

/** Longer changed text is shown by its start and its end. */
export const MAX_CHANGED_BYTE_COUNT = 1000;
