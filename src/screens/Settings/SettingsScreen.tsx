import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Radio from 'lucide-react-native/icons/radio';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Terminal from 'lucide-react-native/icons/terminal';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AppMark } from '../../components/AppMark';
import {
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  SegmentedControl,
  SwitchRow,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../routes';
import { settingsChanged } from '../../store/settingsSlice';
import { AppLockRow } from './components/AppLockRow';
import { LimitRow } from './components/LimitRow';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'shell']);
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenScrollView isNarrow>
        <SectionLabel title={t('sections.appearance')} />
        <SegmentedControl
          options={THEMES.map((value) => ({
            value,
            label: t(`theme.${value}`),
          }))}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />

        <SectionLabel title={t('sections.safety')} />
        <RowGroup>
          <SwitchRow
            icon={ShieldAlert}
            label={t('readOnlyConfirm.label')}
            description={t('readOnlyConfirm.description')}
            value={settings.readOnlyConfirm}
            onValueChange={(readOnlyConfirm) =>
              dispatch(settingsChanged({ readOnlyConfirm }))
            }
          />
          <AppLockRow />
        </RowGroup>

        <SectionLabel title={t('sections.limits')} />
        <RowGroup>
          <LimitRow name="scanPageSize" icon={KeyRound} />
          <LimitRow name="cliHistorySize" icon={Terminal} />
          <LimitRow name="feedCap" icon={Radio} />
        </RowGroup>

        <SectionLabel title={t('sections.about')} />
        <RowGroup>
          <ListRow
            leading={<AppMark size={40} />}
            title={t('shell:appName')}
            subtitle={t('about.version', { version })}
          />
          <ListRow
            icon={EyeOff}
            title={t('shell:routes.Privacy')}
            subtitle={t('about.privacy')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Scale}
            title={t('licenses.title')}
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
