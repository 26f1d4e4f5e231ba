import {
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DraftScopeContext } from '../../../contexts/DraftContext';
import { SheetContext, type ShowSheet } from '../../../contexts/SheetContext';
import { useConfirmDiscard } from './useConfirmDiscard';
import { createId } from '../../../lib/createId';
import { ErrorBoundary } from '../ErrorBoundary';
import { ErrorState } from '../ErrorState';
import { hideNonErrorToast } from '../Toast';
import { SheetFrame } from './SheetFrame';
import { SheetLockContext } from './useSheetLock';

type ResetKey = string | undefined;

interface SheetEntry {
  id: string;
  resetKey: ResetKey;
  content: ReactNode;
  isOpen: boolean;
  dismiss: () => void;
}

interface SheetProps {
  entry: SheetEntry;
  isTop: boolean;
  onClosed: () => void;
}

function Sheet({ entry, isTop, onClosed }: SheetProps) {
  const confirmDiscard = useConfirmDiscard();
  const [isLocked, setIsLocked] = useState(false);
  const requestDismissal = async () => {
    if (isLocked) return;
    if (await confirmDiscard(entry.id)) entry.dismiss();
  };
  return (
    <SheetFrame
      isOpen={entry.isOpen}
      isTop={isTop}
      onDismissRequest={() => void requestDismissal()}
      onClosed={onClosed}
    >
      <ErrorBoundary
        renderFallback={(error) => <ErrorState isInline error={error} />}
      >
        <DraftScopeContext value={entry.id}>
          <SheetLockContext value={setIsLocked}>
            {entry.content}
          </SheetLockContext>
        </DraftScopeContext>
      </ErrorBoundary>
    </SheetFrame>
  );
}

interface SheetProviderProps {
  /** When it changes, every open sheet is dismissed without rendering again. */
  resetKey: ResetKey;
  children: ReactNode;
}

/** Hosts sheets as views above `children`, so that they stack and the privacy overlay covers them. */
export function SheetProvider({ resetKey, children }: SheetProviderProps) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const resetKeyRef = useRef(resetKey);
  useLayoutEffect(() => {
    resetKeyRef.current = resetKey;
  }, [resetKey]);

  const removeEntry = useCallback((id: string) => {
    setEntries((current) => current.filter((entry) => entry.id !== id));
  }, []);

  const showSheet = useCallback<ShowSheet>(
    (renderContent) =>
      new Promise((resolve) => {
        const id = createId();
        const close: typeof resolve = (result) => {
          Keyboard.dismiss();
          resolve(result);
          setEntries((current) =>
            current.map((entry) =>
              entry.id === id ? { ...entry, isOpen: false } : entry,
            ),
          );
        };
        const entry: SheetEntry = {
          id,
          resetKey: resetKeyRef.current,
          content: renderContent(close),
          isOpen: true,
          dismiss: () => close(undefined),
        };
        Keyboard.dismiss();
        // A toast lies above the sheets, where it would cover their text.
        hideNonErrorToast();
        setEntries((current) => [...current, entry]);
      }),
    [],
  );

  useEffect(() => {
    for (const entry of entries) {
      if (entry.resetKey === resetKey) continue;
      entry.dismiss();
      removeEntry(entry.id);
    }
  }, [entries, removeEntry, resetKey]);

  const currentEntries = entries.filter((entry) => entry.resetKey === resetKey);
  const topEntry = currentEntries.filter((entry) => entry.isOpen).at(-1);

  return (
    <SheetContext value={showSheet}>
      <View
        collapsable={false}
        aria-hidden={topEntry !== undefined}
        style={styles.content}
      >
        {children}
      </View>
      {currentEntries.map((entry) => (
        <Sheet
          key={entry.id}
          entry={entry}
          isTop={entry === topEntry}
          onClosed={() => removeEntry(entry.id)}
        />
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
