import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast, SwitchRow } from '../../../components/ui';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { settingsChanged } from '../../../store/settingsSlice';

/** Both directions authenticate: turning on proves that unlocking will work. */
export function AppLockRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { authenticateUser } = useServices();
  const isEnabled = useAppSelector((state) => state.settings.isAppLockEnabled);

  const changeAppLock = async (shouldEnable: boolean) => {
    const result = await authenticateUser(
      t(shouldEnable ? 'appLock.enablePrompt' : 'appLock.disablePrompt'),
    );
    if (result === 'failure') {
      showToast({ tone: 'danger', message: t('appLock.failed') });
    } else if (result === 'unavailable' && shouldEnable) {
      showToast({ tone: 'danger', message: t('appLock.unavailable') });
    } else {
      dispatch(settingsChanged({ isAppLockEnabled: shouldEnable }));
    }
  };

  return (
    <SwitchRow
      icon={Lock}
      label={t('appLock.label')}
      description={t('appLock.description')}
      value={isEnabled}
      onValueChange={(value) => changeAppLock(value).catch(showErrorToast)}
    />
  );
}
