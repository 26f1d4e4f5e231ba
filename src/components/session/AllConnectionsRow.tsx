import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui';
import { NavigationRow } from './NavigationRow';

interface AllConnectionsRowProps {
  isSelected?: boolean;
  onPress: () => void;
}

/** Follows `RecentConnections`, with a tile the size of their avatars. */
export function AllConnectionsRow(props: AllConnectionsRowProps) {
  const { t } = useTranslation('shell');
  const color = props.isSelected ? 'accentText' : 'secondaryText';
  return (
    <NavigationRow
      {...props}
      label={t('allConnections')}
      leading={<IconTile icon={Database} size={32} color={color} />}
    />
  );
}
