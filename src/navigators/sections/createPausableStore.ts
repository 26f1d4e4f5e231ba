import type { Store } from '@reduxjs/toolkit';
import { Emitter } from '../../lib/Emitter';

/**
 * A view of `source` whose subscribers are notified only between `resume`
 * and the call of the function that it returns. Its state is always current.
 * Freezing with Suspense instead makes React loop when a store changes meanwhile.
 */
export function createPausableStore(source: Store) {
  const changes = new Emitter<void>();
  const store: Store = {
    ...source,
    subscribe: (listener) => changes.subscribe(listener),
  };
  const resume = () => {
    changes.emit();
    return source.subscribe(() => changes.emit());
  };
  return { store, resume };
}
