import { MAX_NAME_BYTE_COUNT } from './limits';

/** `unsupported`: a tag that the reader does not know. `tooLarge`: a limit on size or depth. */
export type DecodeProblem = 'corrupt' | 'unsupported' | 'tooLarge';

/** The only error that a reader throws. `offset` is into the reader's input. */
export class DecodeError extends Error {
  constructor(
    readonly problem: DecodeProblem,
    readonly offset: number,
    message: string,
  ) {
    super(message);
  }
}

export function throwTooLarge(quantityName: string, limit: number): never {
  throw new DecodeError('tooLarge', 0, `The ${quantityName} exceeds ${limit}`);
}

/** Returns `name`, unless it exceeds `MAX_NAME_BYTE_COUNT`. */
export function checkName<Name extends string>(name: Name): Name {
  return name.length <= MAX_NAME_BYTE_COUNT
    ? name
    : throwTooLarge('length of a name', MAX_NAME_BYTE_COUNT);
}
