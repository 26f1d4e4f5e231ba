import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { ConnectionPrompts } from '../components/ConnectionPrompts';
import { hideToast, SheetProvider, ToastHost } from '../components/ui';
import { DraftRegistry, DraftRegistryContext } from '../contexts/DraftContext';
import { useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';

/** Sheets, and a toast with its Undo, belong to the session that showed them. */
function SessionOverlays({ children }: { children: ReactNode }) {
  const sessionId = useAppSelector((state) => state.session.active?.id);
  useEffect(() => {
    if (sessionId !== undefined) hideToast();
  }, [sessionId]);
  return <SheetProvider resetKey={sessionId}>{children}</SheetProvider>;
}

/** The navigator, with the sheets and toasts that appear above it. */
export function AppShell() {
  const { colors, colorScheme } = useTheme();
  const [drafts] = useState(() => new DraftRegistry());

  const navigationTheme = useMemo(() => {
    const theme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background } = colors;
    return { ...theme, colors: { ...theme.colors, background } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <DraftRegistryContext value={drafts}>
        <SessionOverlays>
          <AppNavigator />
          <ConnectionPrompts />
        </SessionOverlays>
      </DraftRegistryContext>
      <ToastHost />
    </NavigationContainer>
  );
}
