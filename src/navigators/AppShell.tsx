import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { ConnectionPrompts } from '../components/ConnectionPrompts';
import { hideToast, SheetProvider, ToastHost } from '../components/ui';
import { DraftRegistry, DraftRegistryContext } from '../contexts/DraftContext';
import { useAppSelector } from '../hooks/useAppStore';
import { useLayout, useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';

/** Sheets, and a toast with its Undo, belong to the session that showed them. */
function SessionOverlays({ children }: { children: ReactNode }) {
  const sessionId = useAppSelector((state) => state.session.active?.id);
  useEffect(() => {
    if (sessionId !== undefined) hideToast();
  }, [sessionId]);
  return <SheetProvider resetKey={sessionId}>{children}</SheetProvider>;
}

/** Toasts keep their distance from the section bar where there is one. */
function AppToasts() {
  const container = useContext(NavigationContainerRefContext);
  const { hasPermanentDrawer } = useLayout();
  const [isSectionOnTop, setIsSectionOnTop] = useState(true);
  useEffect(
    () =>
      container?.addListener('state', ({ data }) =>
        setIsSectionOnTop(data.state?.routes.length === 1),
      ),
    [container],
  );
  return <ToastHost hasSectionBar={isSectionOnTop && !hasPermanentDrawer} />;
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
      <AppToasts />
    </NavigationContainer>
  );
}
