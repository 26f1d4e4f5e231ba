import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'secondaryText', size }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors[color]}
      size={size}
    />
  );
}
