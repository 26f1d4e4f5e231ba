import type { ReactNode } from 'react';
import { useDeferredMount } from '../../hooks/useDeferredMount';

interface DeferredProps {
  /** Shown for the few frames until `children` mount. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in slices, after whatever mounts this. */
export function Deferred({ fallback, children }: DeferredProps) {
  return useDeferredMount() ? children : fallback;
}
