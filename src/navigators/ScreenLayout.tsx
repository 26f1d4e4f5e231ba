import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashState } from '../components/shell/CrashState';
import { Button, ErrorBoundary, Header, Screen } from '../components/ui';
import { DraftScopeContext } from '../contexts/DraftContext';
import { useOpenSection } from '../hooks/useOpenSection';
import type { RouteName } from '../routes';
import { SessionGate } from './SessionGate';

const SESSION_ROUTE_NAMES: RouteName[] = [
  'Keys',
  'KeyDetail',
  'Value',
  'Watch',
  'ValueSearch',
  'Record',
  'ConsumerGroup',
  'StreamFollow',
  'Queues',
  'Queue',
  'QueueJob',
  'NewKey',
  'Cli',
  'PubSub',
  'Bulk',
  'Transfer',
  'Analysis',
  'Server',
];

interface ScreenLayoutProps {
  route: Route<string>;
  leading: 'menu' | 'back';
  children: ReactNode;
}

/** What surrounds each screen: its error boundary, its draft scope and, if it needs a session, the gate. */
export function ScreenLayout({ route, leading, children }: ScreenLayoutProps) {
  const { t } = useTranslation('shell');
  const openSection = useOpenSection();
  const routeName = route.name as RouteName;
  const headerProps = { title: t(`routes.${routeName}`), leading };

  const screen = (
    <ErrorBoundary
      renderFallback={(error, remount) => (
        <Screen>
          <Header {...headerProps} />
          <CrashState error={error} onRetry={remount}>
            {routeName !== 'Connections' && (
              <Button
                variant="secondary"
                label={t('allConnections')}
                onPress={() => openSection('Connections')}
              />
            )}
          </CrashState>
        </Screen>
      )}
    >
      <DraftScopeContext value={route.key}>{children}</DraftScopeContext>
    </ErrorBoundary>
  );

  if (SESSION_ROUTE_NAMES.includes(routeName)) {
    return <SessionGate {...headerProps}>{screen}</SessionGate>;
  }
  return screen;
}
