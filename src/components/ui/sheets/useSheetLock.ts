import { createContext, useContext, useEffect } from 'react';

/** Sets whether the enclosing sheet ignores the backdrop, the swipe and Android's Back. */
export const SheetLockContext = createContext<
  ((isLocked: boolean) => void) | undefined
>(undefined);

/** Keeps the enclosing sheet open while a write that was sent can no longer be cancelled. */
export function useSheetLock(isLocked: boolean): void {
  const setIsLocked = useContext(SheetLockContext);
  useEffect(() => setIsLocked?.(isLocked), [setIsLocked, isLocked]);
}
