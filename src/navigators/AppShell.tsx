import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ConnectionPrompts } from '../components/ConnectionPrompts';
import { hideToast, SheetProvider, ToastHost } from '../components/ui';
import { DraftRegistry, DraftRegistryContext } from '../contexts/DraftContext';
import { useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';

interface AppShellProps {
  detachInactiveScreens?: boolean;
}

/** The navigator, with the sheets and toasts that appear above it. */
export function AppShell({ detachInactiveScreens }: AppShellProps) {
  const { colors, colorScheme } = useTheme();
  const [drafts] = useState(() => new DraftRegistry());
  const sessionId = useAppSelector((state) => state.session.active?.id);

  const navigationTheme = useMemo(() => {
    const theme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background } = colors;
    return { ...theme, colors: { ...theme.colors, background } };
  }, [colors, colorScheme]);

  // A toast's Undo belongs to the session that showed it.
  useEffect(() => {
    if (sessionId !== undefined) hideToast();
  }, [sessionId]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <DraftRegistryContext value={drafts}>
        <SheetProvider resetKey={sessionId}>
          <AppNavigator detachInactiveScreens={detachInactiveScreens} />
          <ConnectionPrompts />
        </SheetProvider>
      </DraftRegistryContext>
      <ToastHost />
    </NavigationContainer>
  );
}
