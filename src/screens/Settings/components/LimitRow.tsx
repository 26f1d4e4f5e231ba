import { useTranslation } from 'react-i18next';
import { type IconComponent, ListRow, useSheet } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { formatCount } from '../../../lib/format';
import { settingsChanged } from '../../../store/settingsSlice';
import type { LimitName } from '../limits';
import { LimitSheet } from './LimitSheet';

interface LimitRowProps {
  name: LimitName;
  icon: IconComponent;
}

export function LimitRow({ name, icon }: LimitRowProps) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showSheet = useSheet();
  const value = useAppSelector((state) => state.settings[name]);

  const editLimit = async () => {
    const newValue = await showSheet<number>((close) => (
      <LimitSheet name={name} initialValue={value} close={close} />
    ));
    if (newValue !== undefined) dispatch(settingsChanged({ [name]: newValue }));
  };

  return (
    <ListRow
      icon={icon}
      title={t(`limits.${name}.label`)}
      subtitle={t(`limits.${name}.description`)}
      value={formatCount(value)}
      hasChevron
      onPress={editLimit}
    />
  );
}
