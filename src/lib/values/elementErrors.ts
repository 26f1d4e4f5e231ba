import { AppError, type ErrorCode, type ErrorParams } from '../errors';
import type { CollectionElement } from './Collection';

/** The element is no longer as the user saw it. */
export class ElementConflictError<
  Element extends CollectionElement = CollectionElement,
> extends AppError {
  /** `current` is undefined if the element is gone or cannot be identified. */
  constructor(
    code: ErrorCode,
    readonly current?: Element,
    params?: ErrorParams,
  ) {
    super(code, 'The element changed after it was read', { params });
  }
}

export function createElementChangedError(
  current: CollectionElement,
): AppError {
  return new ElementConflictError('collections.elementChanged', current);
}

export function createElementMissingError(): AppError {
  return new ElementConflictError('collections.elementMissing');
}

export function createElementExistsError(noun: 'field' | 'member'): AppError {
  return new AppError(`collections.${noun}Exists`, `The ${noun} exists`);
}

/** Returns the element as it is now, if `error` says that only its value or score changed. */
export function getChangedElement<Element extends CollectionElement>(
  error: unknown,
): Element | undefined {
  return error instanceof ElementConflictError &&
    error.code === 'collections.elementChanged'
    ? (error.current as Element)
    : undefined;
}
