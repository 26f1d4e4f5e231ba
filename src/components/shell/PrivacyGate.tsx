import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useAppState } from '../../hooks/useAppState';
import { useBackHandler } from '../../hooks/useBackHandler';
import { AppMark } from '../AppMark';
import { Button, EmptyState, ErrorNotice, Screen } from '../ui';
import { Cover } from './Cover';
import { useAppLock } from './useAppLock';

/** Hides the app in the app switcher, and while it is locked. */
export function PrivacyGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['lock', 'shell']);
  const appState = useAppState();
  const { isLocked, unlock, error } = useAppLock();
  const isInactive = appState === 'inactive' || appState === 'background';
  useBackHandler(isLocked, () => BackHandler.exitApp());

  const cover = (isLocked || isInactive) && (
    <Screen>
      <EmptyState
        illustration={<AppMark size={72} />}
        title={isLocked ? t('title') : t('shell:appName')}
        message={isLocked ? t('message') : undefined}
      >
        {isLocked && error && <ErrorNotice error={error} />}
        {isLocked && (
          <Button icon={LockOpen} label={t('unlock')} onPress={unlock} />
        )}
      </EmptyState>
    </Screen>
  );
  return <Cover cover={cover}>{children}</Cover>;
}
