import { createContext, useContext, useEffect } from 'react';

/** Holds the function that stops the enclosing sheet from being dragged. It returns the release. */
export const SheetDragLockContext = createContext<
  (() => () => void) | undefined
>(undefined);

export function useIsInSheet(): boolean {
  return useContext(SheetDragLockContext) !== undefined;
}

/** For content that scrolls by itself: on iOS, the sheet's pan gesture would take its drags. */
export function useSheetDragLock(isLocked: boolean): void {
  const lockDrag = useContext(SheetDragLockContext);
  useEffect(() => (isLocked ? lockDrag?.() : undefined), [isLocked, lockDrag]);
}
