import { type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Screen } from 'react-native-screens';
import { Provider as StoreProvider } from 'react-redux';
import { IsSectionHiddenContext } from '../../contexts/SectionContext';
import { useAppStore } from '../../hooks/useAppStore';
import { createPausableStore } from './createPausableStore';

/** The values of react-native-screens' `activityState`. */
const DETACHED = 0;
const ON_TOP = 2;

interface SectionProps {
  isFocused: boolean;
  hasBar: boolean;
  children: ReactNode;
}

/** Mounts on its first visit. While hidden, it keeps its state and does not follow the store. */
export function Section({ isFocused, hasBar, children }: SectionProps) {
  const [isVisited, setIsVisited] = useState(isFocused);
  if (isFocused && !isVisited) setIsVisited(true);

  const appStore = useAppStore();
  const [{ store, resume }] = useState(() => createPausableStore(appStore));
  useLayoutEffect(
    () => (isFocused ? resume() : undefined),
    [isFocused, resume],
  );

  // The bar pads for the bottom inset.
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => (hasBar ? { ...windowInsets, bottom: 0 } : windowInsets),
    [hasBar, windowInsets],
  );

  if (!isVisited) return null;
  return (
    <Screen
      enabled
      activityState={isFocused ? ON_TOP : DETACHED}
      style={StyleSheet.absoluteFill}
    >
      <View aria-hidden={!isFocused} style={styles.fill}>
        <IsSectionHiddenContext value={!isFocused}>
          <StoreProvider store={store}>
            <SafeAreaInsetsContext value={insets}>
              {children}
            </SafeAreaInsetsContext>
          </StoreProvider>
        </IsSectionHiddenContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
