import { AppError, type ErrorCode } from '../errors';
import { formatSize } from '../format';
import type { CollectionElement } from './Collection';

/** The element is no longer as the user saw it. */
export class ElementConflictError<
  Element extends CollectionElement = CollectionElement,
> extends AppError {
  /** `current` is what the server holds under the element's name or at its index. */
  constructor(
    code: ErrorCode,
    readonly current?: Element,
  ) {
    super(code, 'The element changed after it was read');
  }
}

/** An excerpt cannot be compared on screen, so its conflict offers no overwrite. */
export function createElementChangedError(
  current: CollectionElement,
): AppError {
  if (!current.excerpt) {
    return new ElementConflictError('collections.elementChanged', current);
  }
  const { byteCount } = current.excerpt;
  return new AppError(
    'collections.elementReplaced',
    `The element was replaced with one of ${byteCount} bytes`,
    { params: { size: formatSize(byteCount) } },
  );
}

export function createElementMissingError(): AppError {
  return new ElementConflictError('collections.elementMissing');
}

export function createElementMovedError(): AppError {
  return new AppError(
    'collections.elementMoved',
    'The element is no longer where it was listed',
  );
}

/** `current` lets a revert offer to replace the element. */
export function createElementExistsError(
  noun: 'field' | 'member',
  current?: CollectionElement,
): AppError {
  return new ElementConflictError(`collections.${noun}Exists`, current);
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
